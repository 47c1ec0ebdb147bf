import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatPesos } from '@/lib/money';
import type { Standing } from '@/lib/settle/statement';
import { tones, type Tone } from '@/theme';

type Props = Standing & { tone: Tone; icon: IconName; action?: ReactNode };

/** The one figure that the reader came for. */
export function Headline({
  headline,
  amount,
  note,
  tone,
  icon,
  action,
}: Props) {
  const color = tones[tone].solid;
  return (
    <Column gap="xs" testID="standing" aria-live="polite">
      <Row>
        <Icon name={icon} size={18} color={color} />
        <Text role="heading" aria-level={2} variant="strong">
          {headline}
        </Text>
      </Row>
      <Row spread wrap>
        <Text variant="hero" figures style={{ color }}>
          {formatPesos(amount)}
        </Text>
        {action}
      </Row>
      {!!note && (
        <Text variant="secondary" color="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}
