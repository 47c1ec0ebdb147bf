import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAttempt } from '@/hooks/useAttempt';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInWithApple,
} from '@/services/signInApple';
import { radius, size } from '@/theme';

/** Apple's own button, as the App Store asks. It has no busy state, so ours stands in. */
export function AppleButton() {
  const { run, busy, problem } = useAttempt();
  const signIn = () => run(signInWithApple);
  if (busy)
    return <Button kind="quiet" label="Signing in" busy onPress={signIn} />;
  return (
    <>
      <AppleAuthenticationButton
        testID="apple-sign-in"
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle.WHITE}
        cornerRadius={radius.button}
        style={styles.button}
        onPress={signIn}
      />
      {!!problem && <Banner tone="red" message={problem} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { height: size.button } });
