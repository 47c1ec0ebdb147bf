import { z } from 'zod/v3';
import { command } from '../command';
import { idField, lineField } from '../fields';
import type { GroupPreview } from '../links/preview';
import { GROUP_TYPES } from './group';
import { NOT_VALID, TOKEN_SHAPE } from './invite';

const secretField = (pattern: RegExp) => z.string().regex(pattern, NOT_VALID);

export const tokenField = secretField(TOKEN_SHAPE);

const groupKey = z.object({ groupId: idField });
const memberKey = groupKey.extend({ memberId: idField });

export const groupDetails = z.object({
  name: lineField('a group name', 40),
  type: z.enum(GROUP_TYPES),
});

export const groupCommands = {
  createGroup: command<{ groupId: string }>()(groupDetails),
  previewCode: command<GroupPreview>()(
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
    { pass: true },
  ),
};
