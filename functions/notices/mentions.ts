import { isDeepStrictEqual } from 'node:util';
import type { Parcel } from '@/lib/notices/delivery';
import {
  mentionedIn,
  unmarked,
  withAlias,
  withoutMentionOf,
} from '@/lib/notices/notice';
import { inboxDoc } from '@/lib/notices/refs';
import { drain } from '../core/drain';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { deliveriesNaming, deliveryDoc, noticesNaming } from './refs';

function parcelWithout(parcel: Parcel, uid: string): Parcel {
  if ('mail' in parcel) return parcel;
  return {
    notice: withoutMentionOf(parcel.notice, uid),
    targets: parcel.targets.map((target) => ({
      ...target,
      notice: target.notice && withoutMentionOf(target.notice, uid),
    })),
  };
}

/** Takes a deleted account's name out of what is still to be sent, and out of every inbox. */
export async function forgetMentions({ store }: Server, uid: string) {
  await drain(store, deliveriesNaming(uid), (tx, { id, parcel, namedIds }) =>
    tx.update(deliveryDoc(id), {
      parcel: parcelWithout(parcel, uid),
      namedIds: namedIds?.filter((other) => other !== uid),
    }),
  );
  await drain(store, noticesNaming(uid), (tx, notice) => {
    const marked = withoutMentionOf(notice.marked, uid);
    const { title, body, readerId } = unmarked(marked);
    tx.update(inboxDoc(readerId, notice.id), {
      title,
      body,
      marked,
      namedIds: mentionedIn(marked),
    });
  });
}

/** A guest gets a new uid from a new browser or an account. Erasing that one must also erase their earlier mentions. */
export async function carryMentions(tx: Tx, from: string, to: string) {
  for (const { id, marked } of await tx.list(noticesNaming(from))) {
    const carried = withAlias(marked, from, to);
    if (isDeepStrictEqual(carried, marked)) continue;
    tx.update(inboxDoc(marked.readerId, id), {
      marked: carried,
      namedIds: mentionedIn(carried),
    });
  }
}
