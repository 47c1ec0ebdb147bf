import { userDoc } from '@/lib/account/refs';
import {
  isWanted,
  mailOf,
  type Parcel,
  type Target,
} from '@/lib/notices/delivery';
import { unmarked, type Notice } from '@/lib/notices/notice';
import { attemptEach } from '../core/attemptEach';
import type { Server } from '../core/server';

const PATIENCE_MS = 10_000;

/** A gateway that never answers counts as a failure, well before the lease runs out. */
function inTime(sending: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('The gateway did not answer.'));
    const timer = setTimeout(giveUp, PATIENCE_MS);
    sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function reach(server: Server, notice: Notice, target: Target) {
  const user = await server.store.get(userDoc(target.uid));
  if (!user || !isWanted(user, notice, target)) return;
  if (target.by === 'push')
    return server.push?.send(target.uid, notice.title, notice.body);
  const { email } = await server.auth.getUser(target.uid);
  if (email)
    await server.mail.send(mailOf(notice, email, server.settings.publicUrl));
}

/** Returns the part of the parcel that did not go out, if any. */
export async function sendParcel(
  server: Server,
  parcel: Parcel,
): Promise<Parcel | null> {
  if ('mail' in parcel) {
    const [mail] = await attemptEach('send a mail', [parcel.mail], (each) =>
      inTime(server.mail.send(each)),
    );
    return mail ? { mail } : null;
  }
  const { notice } = parcel;
  const targets = await attemptEach('send a notice', parcel.targets, (target) =>
    inTime(reach(server, unmarked(target.notice ?? notice), target)),
  );
  return targets.length > 0 ? { notice, targets } : null;
}
