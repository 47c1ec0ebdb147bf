import { z } from 'zod/v3';
import { command } from '../command';
import { idField, lineField } from '../fields';
import { GROUP_TYPES } from './group';
import { NOT_VALID, TOKEN_SHAPE, type Preview } from './invite';

const secretField = (pattern: RegExp) => z.string().regex(pattern, NOT_VALID);

const groupKey = z.object({ groupId: idField });
const memberKey = groupKey.extend({ memberId: idField });

export const groupDetails = z.object({
  name: lineField('a group name', 40),
  type: z.enum(GROUP_TYPES),
});

export const groupCommands = {
  createGroup: command<{ groupId: string }>()(groupDetails),
  // Never takes a code, which is guessable and so needs an account.
  previewLink: command<Preview>()(
    z.object({ invite: secretField(TOKEN_SHAPE) }),
    { open: true },
  ),
  previewCode: command<Preview>()(
    z.object({ invite: secretField(/^[A-Z\d]{6}$/) }),
  ),
  joinGroup: command<{ groupId: string }>()(
    z.object({ invite: secretField(/^[a-z\d][\w-]{5,63}$/i) }),
  ),
  editGroup: command()(groupKey.merge(groupDetails)),
  regenerateInvite: command()(groupKey),
  removeMember: command()(memberKey),
  handOverGroup: command()(memberKey),
  /** `deleteGroup` says that the person was warned that they are its last member. */
  leaveGroup: command()(
    groupKey.extend({ deleteGroup: z.boolean().default(false) }),
  ),
};
