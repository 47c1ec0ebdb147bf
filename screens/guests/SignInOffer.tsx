import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { useIsGuest } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { askToSignIn, signInReason } from '@/services/pass';
import { awaitedCode } from '@/services/signIn';
import { colors } from '@/theme';
import { SignInScreen } from '../account/SignInScreen';

const KEPT = 'Your votes, bills and balance come with you.';

function close() {
  signInReason.set(null);
  awaitedCode.set(null);
}

/** Sign-in over a guest's screens, which stay as they were if they back out. */
export function SignInOverlay() {
  const reason = useSignal(signInReason);
  // A chat app's browser often reloads while its user is reading the email.
  const awaited = useSignal(awaitedCode);
  if (!reason && !awaited) return null;
  return (
    <Overlay label="Sign in" onClose={close}>
      <View style={styles.page}>
        <SignInScreen
          intro={
            <Banner
              icon="login"
              title={`Sign in ${reason ?? 'to go on'}`}
              message={KEPT}
              action={
                <IconButton icon="close" label="Stay a guest" onPress={close} />
              }
            />
          }
        />
      </View>
    </Overlay>
  );
}

/** Stands in for a screen that a pass cannot open. That screen takes its place after sign-in. */
export function NeedsAccountScreen() {
  return (
    <Screen
      title="Sign in to go on"
      footer={
        <Button label="Sign in" onPress={() => askToSignIn('to go on')} />
      }
    >
      <StatePanel
        icon="lock-outline"
        title="This needs an account"
        message={`Guests vote, RSVP, claim and pay. An account also plans, searches, books and reviews. ${KEPT}`}
      />
    </Screen>
  );
}

/** For a guest, at a moment when an account would help. */
export function SignInHint({
  reason,
  message,
}: {
  reason: string;
  message: string;
}) {
  if (!useIsGuest()) return null;
  return (
    <Banner
      icon="notifications"
      message={message}
      action={
        <Button
          kind="link"
          label="Sign in"
          onPress={() => askToSignIn(reason)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
