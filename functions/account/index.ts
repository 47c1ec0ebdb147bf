import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { Server } from '../core/server';
import { keepAppleToken } from './apple';
import { checkSignInCode } from './checkSignInCode';
import { deleteAccount, finishDeletions } from './deletion';
import { sendSignInCode } from './sendSignInCode';
import { spreadName } from './spreadName';
import { countUsage } from './usage';

export { accountPages } from './pages';

export const accountHandlers = {
  sendSignInCode,
  checkSignInCode,
  keepAppleToken,
  deleteAccount,
};

export const accountChores = [finishDeletions, countUsage];

export const accountTriggers = (server: () => Server) => ({
  // A trigger and not a command, since a name can be changed offline.
  rename: onDocumentUpdated(
    { document: 'users/{uid}', retry: true, timeoutSeconds: 300 },
    async ({ data, params }) => {
      if (data?.before.get('displayName') !== data?.after.get('displayName'))
        await spreadName(server(), params.uid);
    },
  ),
});
