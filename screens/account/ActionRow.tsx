import { ActivityIndicator } from 'react-native';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/List';
import { colors } from '@/theme';

type Props = {
  icon: IconName;
  title: string;
  busy: boolean;
  onPress(): unknown;
};

/** A row that acts in place, so it has a spinner where others have a chevron. */
export function ActionRow({ busy, onPress, ...words }: Props) {
  return (
    <ListRow
      {...words}
      trailing={busy && <ActivityIndicator aria-hidden color={colors.muted} />}
      onPress={() => busy || onPress()}
    />
  );
}
