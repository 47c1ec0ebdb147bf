import type { IconName } from '@/components/Icon';
import type { GroupType } from '@/lib/groups/group';

export const GROUP_ICONS: Record<GroupType, IconName> = {
  friends: 'celebration',
  family: 'family-restroom',
  office: 'work',
};
