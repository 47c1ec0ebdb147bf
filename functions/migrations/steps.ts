import { billsStep } from './bills';
import { accountOwners, qrPayloads } from './accounts';
import { invitesApart } from './invites';
import { planMembers } from './planMembers';
import type { MigrationStep } from './step';

/** In order. Once released, a step is never changed or removed. */
export const STEPS: MigrationStep[] = [
  billsStep,
  planMembers,
  accountOwners,
  qrPayloads,
  invitesApart,
];
