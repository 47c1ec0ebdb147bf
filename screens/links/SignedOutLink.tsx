import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Column } from '@/components/Layout';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useSignal } from '@/hooks/useSignal';
import { readInvite } from '@/lib/groups/readInvite';
import type { SeatResult } from '@/lib/guests/commands';
import { SIGN_IN, takesGuests, tapOf } from '@/lib/links/choices';
import type { LinkPreview } from '@/lib/links/preview';
import {
  DEAD_LINK,
  describeChoice,
  describeKept,
  NOT_KEPT,
} from '@/lib/links/wording';
import { billPath, groupPath, isInvitePath, planPath } from '@/lib/paths';
import { sendCommand } from '@/services/commands';
import { continueAt, mayHaveApp, openInApp } from '@/services/openedLink';
import { heldPass, joinAsGuest } from '@/services/pass';
import { awaitedCode } from '@/services/signIn';
import { LegalLinks } from '../account/LegalLinks';
import { SignInScreen } from '../account/SignInScreen';
import { arrival } from './Arrived';
import { LinkPage } from './LinkPage';
import { useInvitePreview } from './useInvitePreview';
import { useLinkJoin } from './useLinkJoin';
import { WhoSheet } from './WhoSheet';

function OpenInApp({ path }: { path: string }) {
  return (
    mayHaveApp() && (
      <Button
        kind="link"
        label="Have the app? Open it there"
        onPress={() => openInApp(path)}
      />
    )
  );
}

function SignInFor({
  path,
  message,
  onBack,
}: {
  path: string;
  message: string;
  onBack?(): void;
}) {
  const back = onBack && <Button kind="link" label="Back" onPress={onBack} />;
  return (
    <SignInScreen
      intro={
        <Column gap="xs">
          <Banner icon="link" message={message} action={back} />
          <OpenInApp path={path} />
        </Column>
      }
    />
  );
}

function destinationOf(preview: LinkPreview) {
  if (preview.kind === 'bill')
    return { title: preview.title, path: billPath(preview.billId) };
  const { groupId, name, plan } = preview;
  return plan
    ? { title: plan.title, path: planPath({ groupId, planId: plan.id }) }
    : { title: name, path: groupPath(groupId) };
}

type Props = {
  path: string;
  token: string;
  preview: LinkPreview;
  onNotFound(): void;
};

function Newcomer({ path, ...link }: Props) {
  const { preview } = link;
  const destination = destinationOf(preview);
  const choice = useLinkJoin({ ...link, send: joinAsGuest, onSeated });
  const { chosenId, onChoose } = choice;
  const [wantsAccount, setWantsAccount] = useState(false);
  // Fetching a mailed code may have reloaded the page.
  if (useSignal(awaitedCode) && chosenId && !wantsAccount)
    setWantsAccount(true);
  const previousName = useSignal(heldPass)?.name;

  // The connection opens, and a cold server starts, while they read and type.
  useEffect(() => void sendCommand('readClock', {}).catch(() => {}), []);

  function onSeated({ status }: SeatResult, lost: boolean) {
    const waits = status === 'asked';
    arrival.set(
      waits || lost
        ? {
            preview,
            tone: 'amber',
            news: waits ? 'We have asked your host to let you in.' : NOT_KEPT,
          }
        : {
            preview,
            chosenId,
            tone: 'mint',
            news: describeKept(tapOf(preview, chosenId)),
          },
    );
    continueAt(waits ? null : destination.path);
  }

  function backToLink() {
    awaitedCode.set(null);
    setWantsAccount(false);
    onChoose(null);
  }

  if (
    wantsAccount ||
    chosenId === SIGN_IN ||
    (chosenId && !takesGuests(preview))
  ) {
    const kept =
      chosenId && describeChoice(preview, chosenId) ? ' Your tap is kept.' : '';
    return (
      <SignInFor
        path={path}
        message={`Sign in to go on to “${destination.title}”.${kept}`}
        onBack={backToLink}
      />
    );
  }
  return (
    <SafeAreaView style={styles.fill}>
      <LinkPage preview={preview} chosenId={chosenId} onChoose={onChoose}>
        <OpenInApp path={path} />
      </LinkPage>
      {!!chosenId && (
        <WhoSheet
          preview={preview}
          choice={choice}
          previousName={previousName}
          onSignIn={() => setWantsAccount(true)}
        >
          <Column gap="none">
            <Text variant="caption" color="muted" centered>
              By continuing you accept the terms.
            </Text>
            <LegalLinks />
          </Column>
        </WhoSheet>
      )}
    </SafeAreaView>
  );
}

/** What an opened link shows to someone with neither an account nor a pass. */
export function SignedOutLink({ path }: { path: string }) {
  const invite = readInvite(path);
  const link = 'token' in invite ? invite : null;
  const { preview, refusal } = useInvitePreview(link);
  if (!isInvitePath(path))
    return <SignInFor path={path} message="Sign in to open your link." />;
  if ('code' in invite)
    return <SignInFor path={path} message="Sign in to see your invite." />;
  if (link && preview.data)
    return (
      <Newcomer
        key={path}
        path={path}
        token={link.token}
        preview={preview.data}
        onNotFound={preview.retry}
      />
    );
  const isDead = !link || !!refusal;
  return (
    <CenteredScreen>
      {isDead || preview.status === 'ready' ? (
        <StatePanel icon="link-off" {...DEAD_LINK} />
      ) : (
        <Unloaded state={preview} what="your invite" />
      )}
      <Button
        kind="link"
        label="Go to Salusalo"
        onPress={() => continueAt(null)}
      />
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
