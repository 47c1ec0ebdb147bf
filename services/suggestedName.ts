import { backend } from './backend';

/** By Apple's user id. Apple gives a name only once, and the name step opens before Auth has stored it. */
export const namesFromApple = new Map<string, string>();

/** What Apple or Google calls the person who has just signed in. */
export function suggestedName(): string {
  const user = backend().auth.currentUser;
  const offered = user?.providerData.map(({ uid }) => namesFromApple.get(uid));
  return user?.displayName ?? offered?.find(Boolean) ?? '';
}
