import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useProfile } from '@/hooks/useProfile';
import { ASK_AGAIN, NOT_VALID } from '@/lib/groups/invite';
import { isInvite, readInvite } from '@/lib/groups/readInvite';
import { isFull } from '@/lib/groups/roster';
import { invitePath } from '@/lib/paths';
import { openedLink } from '@/services/openedLink';
import type { ScreenProps } from '../routes';
import { CodeField } from './CodeField';
import { InviteCard } from './InviteCard';
import { useJoining } from './useJoining';
import { WhatMembersDo } from './WhatMembersDo';

const TITLE = 'Join a group';

const dropOpenedLink = () => openedLink.set(null);

function Join({ link }: { link?: string }) {
  const { profile } = useProfile();
  const [typed, setTyped] = useState(() => {
    const opened = readInvite(link ?? '');
    return 'code' in opened ? opened.code : undefined;
  });
  const reading = readInvite(typed ?? link ?? '');
  const invite = isInvite(reading) ? reading : null;
  const { isOutside, preview, refusal, join, busy, problem } =
    useJoining(invite);

  const byLink = !!link && typed === undefined;
  const linkIsDead = byLink && (!invite || !!refusal);
  const canJoin =
    preview.data?.kind === 'group' && !isFull(preview.data.memberCount);

  useEffect(() => {
    if (linkIsDead || refusal) dropOpenedLink();
  }, [linkIsDead, refusal]);
  useEffect(() => {
    if (preview.data) Keyboard.dismiss();
  }, [preview.data]);

  if (!isOutside)
    return (
      <Screen title={TITLE}>
        <Skeleton cards={1} />
      </Screen>
    );
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Join group"
          disabled={!canJoin}
          busy={busy}
          onPress={join}
        />
      }
    >
      {linkIsDead && (
        <StatePanel icon="link-off" title={NOT_VALID} message={ASK_AGAIN} />
      )}
      {(!byLink || linkIsDead) && (
        <CodeField
          value={typed ?? ''}
          onChange={setTyped}
          refusal={byLink ? undefined : refusal?.message}
          autoFocus={!link}
        />
      )}
      {!byLink && refusal?.code === 'not-found' && (
        <Banner message={ASK_AGAIN} />
      )}
      {invite && !refusal && preview.status !== 'ready' && (
        <Unloaded state={preview} what="your invite" cards={1} />
      )}
      {preview.data?.kind === 'group' && <InviteCard preview={preview.data} />}
      {canJoin && (
        <>
          {problem && <Banner tone="red" message={problem} />}
          {byLink && <WhatMembersDo />}
          <Text variant="secondary" color="muted" centered>
            You join as {profile.data?.displayName}, and can leave at any time.
          </Text>
        </>
      )}
    </Screen>
  );
}

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const { token, ...landing } = route.params ?? {};
  const link = token && invitePath(token, landing);
  // Joining and backing out both answer the invite. A restart does neither.
  useEffect(
    () => navigation.addListener('beforeRemove', dropOpenedLink),
    [navigation],
  );
  return <Join key={link} link={link} />;
}
