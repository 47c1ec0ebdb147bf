import { onDocumentUpdated } from 'firebase-functions/firestore';
import {
  beforeUserCreated,
  beforeUserSignedIn,
} from 'firebase-functions/identity';
import type { Server } from '../core/server';
import { keepAppleToken } from './apple';
import { checkSignInCode } from './checkSignInCode';
import { deleteAccount, discardSignIn, finishDeletions } from './deletion';
import { sendSignInCode } from './sendSignInCode';
import { spreadName } from './spreadName';
import { countUsage } from './usage';
import { claimsFor, vetSignIn } from './vetSignIn';

export { accountPages } from './pages';

export const accountHandlers = {
  sendSignInCode,
  checkSignInCode,
  keepAppleToken,
  deleteAccount,
  discardSignIn,
};

export const accountChores = [finishDeletions, countUsage];

export const accountTriggers = (server: () => Server) => ({
  vetSignUp: beforeUserCreated((event) => void vetSignIn(event)),
  vetSignIn: beforeUserSignedIn(claimsFor),
  // A trigger and not a command, since a name can be changed offline.
  rename: onDocumentUpdated(
    { document: 'users/{uid}', retry: true, timeoutSeconds: 300 },
    async ({ data, params }) => {
      if (data?.before.get('displayName') !== data?.after.get('displayName'))
        await spreadName(server(), params.uid);
    },
  ),
});
