import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/theme';
import { useInbox } from './InboxScreen';

export function InboxButton() {
  const { navigate } = useNavigation();
  const { rows, seenAt } = useInbox();
  const unread = rows.filter(({ createdAt }) => createdAt > seenAt).length;
  const count = unread > 9 ? '9+' : String(unread);
  return (
    <View>
      <IconButton
        icon={unread > 0 ? 'notifications' : 'notifications-none'}
        label={unread > 0 ? `Inbox, ${count} unread` : 'Inbox'}
        onPress={() => navigate('Inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" color="onAccent" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: space.xs,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.orange,
    pointerEvents: 'none',
  },
});
