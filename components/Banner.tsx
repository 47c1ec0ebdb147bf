import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  red: 'error-outline',
  amber: 'warning-amber',
  mint: 'check-circle',
};

type Props = {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
};

export function Banner({ title, message, tone = 'sky', icon, action }: Props) {
  const { fill, edge, solid, label } = tones[tone];
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: edge }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'info-outline'} color={solid} />
      <Column gap="none" grow>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="secondary" style={{ color: label }}>
          {message}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

type DraftNoteProps = { message: string; onDiscard(): void };

/** Heads a form that has come back with unsent changes in it. */
export function DraftNote({ message, onDiscard }: DraftNoteProps) {
  return (
    <Banner
      tone="amber"
      icon="edit-note"
      message={message}
      action={
        <Button kind="link" tone="amber" label="Discard" onPress={onDiscard} />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.input, borderWidth: 1 },
});
