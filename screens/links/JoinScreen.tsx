import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useProfile } from '@/hooks/useProfile';
import { useIsGuest, useSession } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { ASK_AGAIN, secretOf } from '@/lib/groups/invite';
import { isInvite, readCode, readInvite } from '@/lib/groups/readInvite';
import { isFull } from '@/lib/groups/roster';
import { SIGN_IN } from '@/lib/links/choices';
import { DEAD_LINK } from '@/lib/links/wording';
import { invitePath } from '@/lib/paths';
import { firstViewShown } from '@/services/firstView';
import { choiceOn, dropOpenedLink, keptChoice } from '@/services/openedLink';
import { askToSignIn } from '@/services/pass';
import { haptics } from '@/utils/haptics';
import type { ScreenProps } from '../routes';
import { CodeField } from './CodeField';
import { InviteCard } from './InviteCard';
import { arriveAt, landingOf, useAccess } from './landing';
import { SignedInLink } from './SignedInLink';
import { useInvitePreview } from './useInvitePreview';

const TITLE = 'Join a group';

/** The invite in a text. If that is a link which has been replaced, the code beside it. */
function useInviteIn(text: string, mayTryCodes: boolean) {
  const reading = readInvite(text);
  const invite = isInvite(reading) ? reading : null;
  const first = useInvitePreview(
    mayTryCodes || 'token' in reading ? invite : null,
  );
  const beside = 'token' in reading && first.refusal && readCode(text);
  const code = beside && isInvite(beside) ? beside : null;
  const second = useInvitePreview(mayTryCodes ? code : null);
  return code ? { invite: code, ...second } : { invite, ...first };
}

type Props = Pick<ScreenProps<'Join'>, 'navigation'> & { path?: string };

function Join({ navigation, path }: Props) {
  const isGuest = useIsGuest();
  const { uid } = useSession();
  const { profile } = useProfile();
  const [typed, setTyped] = useState(() => {
    const opened = readInvite(path ?? '');
    return 'code' in opened ? opened.code : undefined;
  });
  const { invite, preview, refusal } = useInviteIn(
    typed ?? path ?? '',
    !isGuest,
  );
  const link = invite && 'token' in invite ? invite : null;
  const secret = invite && secretOf(invite);
  const needsAccount = isGuest && !!secret && !link;
  const landing = landingOf(link ?? {}, preview.data, uid);
  const { isIn, seemsIn, recheck } = useAccess(landing);
  const command = useCommand('joinGroup', { inline: true });
  const [tried, setTried] = useState<string | null>(null);
  const [joined, setJoined] = useState(false);

  const byLink = !!path && typed === undefined;
  const linkIsDead = byLink && (!invite || !!refusal);
  const page =
    link && (byLink || preview.data?.kind === 'bill') && preview.data;
  const chosenId = choiceOn(secret ?? '', useSignal(keptChoice));
  const hasTapToStore = !!page && !!chosenId && chosenId !== SIGN_IN;
  const mayYetTap = useSignal(firstViewShown);
  const isThrough = joined || (!!isIn && !hasTapToStore && !mayYetTap);

  const goOn = useEffectEvent(() => {
    // A bill was refused a moment ago, and its screen shares that read.
    recheck();
    // With a target it replaces this screen, even if another has opened above it.
    navigation.dispatch(({ key }) => ({ ...arriveAt(landing), target: key }));
  });
  useEffect(() => {
    if (isThrough) goOn();
  }, [isThrough]);
  useEffect(() => {
    if (linkIsDead || refusal) dropOpenedLink();
  }, [linkIsDead, refusal]);
  useEffect(() => {
    if (preview.data) Keyboard.dismiss();
  }, [preview.data]);

  async function join() {
    if (!secret) return;
    if (needsAccount) {
      // In the route, the code outlasts the sign-in.
      navigation.setParams({ token: secret });
      return askToSignIn('to join with a code');
    }
    setTried(secret);
    // The invite may have died, or the group filled, since the preview.
    if (!(await command.run({ invite: secret })).ok) return preview.retry();
    haptics.success();
    setJoined(true);
  }

  if (page && (!seemsIn || hasTapToStore || joined))
    return (
      <SignedInLink
        token={link.token}
        preview={page}
        isIn={seemsIn}
        onJoined={() => setJoined(true)}
        onNotFound={preview.retry}
      />
    );
  // A member is shown nothing on their way through.
  if (isIn !== false && typed === undefined && path)
    return (
      <Screen title="Opening your link">
        <Skeleton cards={1} />
      </Screen>
    );

  const group = preview.data?.kind === 'group' ? preview.data : null;
  const canJoin = !!group && !isFull(group.memberCount);
  const problem = tried === secret && command.problem;
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={needsAccount ? 'Sign in to join' : 'Join group'}
          disabled={!canJoin && !needsAccount}
          busy={command.busy}
          onPress={join}
        />
      }
    >
      {linkIsDead && <StatePanel icon="link-off" {...DEAD_LINK} />}
      {(!byLink || linkIsDead) && (
        <CodeField
          value={typed ?? ''}
          onChange={setTyped}
          refusal={byLink ? undefined : refusal?.message}
          autoFocus={!path}
        />
      )}
      {!byLink && refusal?.code === 'not-found' && (
        <Banner message={ASK_AGAIN} />
      )}
      {needsAccount && (
        <Banner
          icon="lock-outline"
          message="A code needs an account. To join as a guest, ask for the link."
        />
      )}
      {invite && !needsAccount && !refusal && preview.status !== 'ready' && (
        <Unloaded state={preview} what="your invite" cards={1} />
      )}
      {group && <InviteCard preview={group} />}
      {canJoin && (
        <>
          {!!problem && <Banner tone="red" message={problem} />}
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
  const path = token && invitePath(token, landing);
  // Joining and backing out both answer the invite. A restart does neither.
  // A layout effect, since a member is sent on by the first ordinary one.
  useLayoutEffect(
    () => navigation.addListener('beforeRemove', dropOpenedLink),
    [navigation],
  );
  return <Join key={path} navigation={navigation} path={path} />;
}
