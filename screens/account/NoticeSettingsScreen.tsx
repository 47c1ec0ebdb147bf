import { FailedChanges } from '@/components/FailedChanges';
import { List, SwitchRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { NOTICE_KINDS, type NoticeKind } from '@/lib/notices/notice';

const KINDS = Object.keys(NOTICE_KINDS) as NoticeKind[];

export function NoticeSettingsScreen() {
  const { profile, write, failures } = useProfile();
  const { notices = {}, mailNotices = true } = profile.data ?? {};
  return (
    <Screen title="Notifications">
      <FailedChanges failures={failures} />
      <List>
        <SwitchRow
          icon="mail-outline"
          title="Email me too"
          hint="When something needs you"
          value={mailNotices}
          onChange={(on) => write({ mailNotices: on })}
        />
      </List>
      <Section title="Tell me about">
        <List>
          {KINDS.map((kind) => {
            const { label, mailed } = NOTICE_KINDS[kind];
            return (
              <SwitchRow
                key={kind}
                title={label}
                hint={mailed && mailNotices ? 'Also by email' : undefined}
                value={notices[kind] ?? true}
                onChange={(on) => write({ notices: { [kind]: on } })}
              />
            );
          })}
        </List>
      </Section>
      <Text variant="secondary" color="muted" centered>
        What you turn off still waits in your inbox.
      </Text>
    </Screen>
  );
}
