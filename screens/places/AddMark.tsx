import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { colors } from '@/theme';

/** Ends a row that adds a place to a plan. */
export function AddMark({ added, busy }: { added: boolean; busy: boolean }) {
  if (added) return <Pill tone="mint" label="Added" />;
  if (busy)
    return <ActivityIndicator aria-label="Adding" color={colors.orange} />;
  return <Icon name="add-circle-outline" size={24} color={colors.orange} />;
}
