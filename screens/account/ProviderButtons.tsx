import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useAttempt } from '@/hooks/useAttempt';
import {
  offersGoogle,
  prepareGoogle,
  signInWithGoogle,
} from '@/services/signInGoogle';
import { AppleButton } from './AppleButton';

const OFFERS_APPLE = Platform.OS === 'ios';

export function ProviderButtons() {
  const google = useAttempt();
  useEffect(() => {
    if (offersGoogle()) prepareGoogle();
  }, []);
  if (!OFFERS_APPLE && !offersGoogle()) return null;
  return (
    <>
      <Row gap="md">
        <Column grow>
          <Divider />
        </Column>
        <Text variant="pill" color="muted">
          or
        </Text>
        <Column grow>
          <Divider />
        </Column>
      </Row>
      {OFFERS_APPLE && <AppleButton />}
      {offersGoogle() && (
        <Button
          kind="quiet"
          label="Continue with Google"
          busy={google.busy}
          onPress={() => google.run(signInWithGoogle)}
        />
      )}
      {!!google.problem && <Banner tone="red" message={google.problem} />}
    </>
  );
}
