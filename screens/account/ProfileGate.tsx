import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { Button } from '@/components/Button';
import { CenteredScreen } from '@/components/CenteredScreen';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useProfile } from '@/hooks/useProfile';
import { displayNameField } from '@/lib/account/user';

export function ProfileGate({ children }: { children: ReactNode }) {
  const { profile, write } = useProfile();
  const { control, handleSubmit } = useCheckedForm(
    z.object({ displayName: displayNameField }),
    { displayName: '' },
  );
  if (profile.data) return children;
  return (
    <CenteredScreen>
      {profile.status === 'ready' ? (
        <>
          <Text variant="display">What do friends call you?</Text>
          <FormField control={control} name="displayName" label="Your name" />
          <Button
            label="Continue"
            onPress={() =>
              handleSubmit((name) =>
                write({ ...name, createdAt: Date.now() }),
              )()
            }
          />
        </>
      ) : (
        <Unloaded state={profile} what="your profile" />
      )}
    </CenteredScreen>
  );
}
