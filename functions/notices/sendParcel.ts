import pTimeout from 'p-timeout';
import { userDoc } from '@/lib/account/refs';
import {
  isWanted,
  mailOf,
  type Parcel,
  type Target,
} from '@/lib/notices/delivery';
import { unmarked, type Notice } from '@/lib/notices/notice';
import { unsubscribeUrl } from '../account/unsubscribe';
import { attemptEach } from '../core/attemptEach';
import type { Server } from '../core/server';

// Mail has a deadline of its own, which also ends the attempt.
const PUSH_TIMEOUT_MS = 10_000;

async function reach(server: Server, notice: Notice, target: Target) {
  const user = await server.store.get(userDoc(target.uid));
  if (!user || !isWanted(user, notice, target)) return;
  if (target.by === 'push')
    return (
      server.push &&
      pTimeout(server.push.send(target.uid, notice.title, notice.body), {
        milliseconds: PUSH_TIMEOUT_MS,
      })
    );
  const { email } = await server.auth.getUser(target.uid);
  if (email)
    await server.mail.send({
      ...mailOf(notice, email, server.settings.publicUrl),
      unsubscribeUrl: await unsubscribeUrl(server, target.uid),
    });
}

/** Returns the part of the parcel that did not go out, if any. */
export async function sendParcel(
  server: Server,
  parcel: Parcel,
): Promise<Parcel | null> {
  if ('mail' in parcel) {
    const [mail] = await attemptEach('send a mail', [parcel.mail], (each) =>
      server.mail.send(each),
    );
    return mail ? { mail } : null;
  }
  const { notice } = parcel;
  const targets = await attemptEach('send a notice', parcel.targets, (target) =>
    reach(server, unmarked(target.notice ?? notice), target),
  );
  return targets.length > 0 ? { notice, targets } : null;
}
