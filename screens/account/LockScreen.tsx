import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { LOCK_WORDS, useLock } from './useLock';
import { useSignOut } from './useSignOut';

export function LockScreen() {
  // Unlock is never busy, since a prompt that did not appear never answers.
  const { mutate: unlock, data: unlocked } = useMutation({
    mutationFn: useLock().unlock,
    networkMode: 'always',
  });
  useEffect(() => unlock(), [unlock]);

  useEffect(() => {
    // A field behind the lock may hold the focus, or take it as its screen opens.
    Keyboard.dismiss();
    const opening = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => opening.remove();
  }, []);

  // Dialogs are behind the lock too, so the question is asked in place.
  const signOut = useSignOut();
  const [asked, setAsked] = useState(false);
  const warning = asked ? signOut.warning : null;

  return (
    <CenteredScreen>
      <Column centered gap="sm">
        <Logo />
        <Text role="heading" aria-level={1} variant="display" centered>
          Salusalo is locked
        </Text>
        <Text color="muted" centered aria-live="polite">
          {unlocked === false
            ? `Not unlocked. ${LOCK_WORDS.retry}`
            : LOCK_WORDS.prompt}
        </Text>
      </Column>
      <Button icon="lock-open" label="Unlock" onPress={unlock} />
      {!!warning && <Banner tone="amber" message={warning} />}
      <Button
        kind="link"
        tone={warning ? 'red' : undefined}
        label={warning ? 'Sign out anyway' : 'Sign out'}
        busy={signOut.busy}
        onPress={() =>
          signOut.warning && !asked ? setAsked(true) : signOut.run()
        }
      />
    </CenteredScreen>
  );
}
