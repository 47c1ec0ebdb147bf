import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';

export function InviteCode({ code }: { code: string }) {
  return (
    <Column centered gap="none">
      <Text variant="overline" color="muted">
        Invite code
      </Text>
      <Text
        variant="code"
        testID="invite-code"
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {code}
      </Text>
    </Column>
  );
}
