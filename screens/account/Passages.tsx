import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Passage } from '@/lib/account/legal/passage';

export function Passages({ passages }: { passages: Passage[] }) {
  return passages.map(({ heading, text }) => (
    <Column key={heading} gap="xs">
      <Text role="heading" aria-level={3} variant="strong">
        {heading}
      </Text>
      <Text variant="secondary" color="muted" selectable>
        {text}
      </Text>
    </Column>
  ));
}
