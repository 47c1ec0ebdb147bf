import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatPesos } from '@/lib/money';
import { colors, faded, radius, space, tones, type Tone } from '@/theme';
import type { Standing } from './standing';

// Amber over the page turns olive, so what I owe is washed in orange.
const washOf = (tone: Tone) =>
  faded(tones[tone === 'amber' ? 'orange' : tone].solid, 0.12);

type PanelProps = { tone: Tone; flush?: boolean; children: ReactNode };

/** The one filled shape on a screen of outlined cards and plain rows. */
export function LeadPanel({ tone, flush, children }: PanelProps) {
  const backgroundColor = tone === 'neutral' ? colors.raised : washOf(tone);
  return (
    <View style={[styles.panel, !flush && styles.padded, { backgroundColor }]}>
      {children}
    </View>
  );
}

// From here the largest type would break the figure over two lines in large text.
const LONG_AMOUNT = 100_000_00;

type Props = Standing & { action?: ReactNode; children?: ReactNode };

/** The figure that the reader came for. */
export function Lead({
  headline,
  amount,
  note,
  tone,
  action,
  children,
}: Props) {
  return (
    <LeadPanel tone={tone}>
      <Column gap="xs" testID="standing" aria-live="polite">
        <Text
          role="heading"
          aria-level={2}
          variant={amount ? 'strong' : 'title'}
        >
          {headline}
        </Text>
        {!!amount && (
          <Row spread wrap>
            <Text
              variant={amount < LONG_AMOUNT ? 'hero' : 'title'}
              maxFontSizeMultiplier={1.5}
              figures
              style={{ color: tones[tone].solid }}
            >
              {formatPesos(amount)}
            </Text>
            {action}
          </Row>
        )}
        {!!note && (
          <Text variant="secondary" color="muted">
            {note}
          </Text>
        )}
      </Column>
      {children}
    </LeadPanel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, overflow: 'hidden' },
  padded: { padding: space.xl, gap: space.lg },
});
