import { billsStep } from './bills';
import { accountOwners, qrPayloads } from './accounts';
import { invitesApart, planMembers } from './groups';
import type { MigrationStep } from './step';

/** In order. Once released, a step is never changed or removed. */
export const STEPS: MigrationStep[] = [
  billsStep,
  planMembers,
  accountOwners,
  qrPayloads,
  invitesApart,
];
