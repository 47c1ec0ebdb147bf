import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { LinkPreview } from '@/lib/links/preview';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { formatDay, formatDayAndClock } from '@/lib/time';
import { space } from '@/theme';
import { BillChoices } from './BillChoices';
import type { ChoiceProps } from './ChoiceRow';
import { InviteCard, WhatMembersDo } from './InviteCard';
import { PlanChoices } from './PlanChoices';

function Headline({
  over,
  title,
  children,
}: {
  over: string;
  title: string;
  children: ReactNode;
}) {
  return (
    <Column gap="xs" style={styles.headline} testID="invite-preview">
      <Text variant="overline" color="orange">
        {over}
      </Text>
      <Text role="heading" aria-level={2} variant="display">
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** What a link shows to whoever holds it. */
export function LinkContent({
  preview,
  ...choosing
}: ChoiceProps & { preview: LinkPreview }) {
  if (preview.kind === 'bill')
    return (
      <>
        <Headline
          over={`The bill · ${formatDay(preview.date)}`}
          title={preview.title}
        >
          <Text color="muted">
            <Text variant="title">{formatPesos(preview.total)}</Text> for the
            table
          </Text>
        </Headline>
        <BillChoices bill={preview} {...choosing} />
      </>
    );
  const { name, memberCount, organizerName, plan } = preview;
  if (!plan)
    return (
      <>
        <InviteCard preview={preview} />
        <WhatMembersDo />
      </>
    );
  return (
    <>
      <Headline over="You are invited to" title={plan.title}>
        <Text variant="secondary" color="muted">
          {name} · {countOf(memberCount, 'member')} · {organizerName}’s group
        </Text>
        {plan.takesVotes && (
          <Row style={styles.deadline}>
            <Pill
              tone="amber"
              label={`Vote by ${formatDayAndClock(plan.voteDeadline)}`}
            />
          </Row>
        )}
      </Headline>
      <PlanChoices plan={plan} {...choosing} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: space.xs },
  deadline: { marginTop: space.xs },
});
