import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { ASK_AGAIN, NOT_VALID } from '@/lib/groups/invite';
import { isInvite, readInvite } from '@/lib/groups/readInvite';
import { isInvitePath } from '@/lib/paths';
import { mayHaveApp, openedLink, openInApp } from '@/services/openedLink';
import { InviteCard } from './InviteCard';
import { useInvitePreview } from './useInvitePreview';

function InviteIntro({ path }: { path: string }) {
  const invite = readInvite(path);
  const { preview, refusal } = useInvitePreview(
    'token' in invite ? invite.token : null,
  );
  if (refusal || !isInvite(invite))
    return (
      <Banner
        tone="red"
        message={`${NOT_VALID}. ${ASK_AGAIN}`}
        action={
          <IconButton
            icon="close"
            label="Dismiss"
            onPress={() => openedLink.set(null)}
          />
        }
      />
    );
  if (preview.data?.kind === 'group')
    return <InviteCard preview={preview.data} />;
  if (preview.status === 'offline')
    return (
      <Banner
        tone="amber"
        icon="cloud-off"
        message="Needs connection. Your invite is kept until you are back online."
      />
    );
  if ('code' in invite || preview.status === 'failed')
    return <Banner icon="mail-outline" message="Sign in to see your invite." />;
  return <Skeleton cards={1} />;
}

/** What an opened link leads to, shown above the sign-in form. */
export function LinkIntro({ path }: { path: string }) {
  return (
    <Column gap="xs">
      {isInvitePath(path) ? (
        <InviteIntro path={path} />
      ) : (
        <Banner icon="link" message="Sign in to open your link." />
      )}
      {mayHaveApp() && (
        <Button
          kind="link"
          label="Have the app? Open it there"
          onPress={() => openInApp(path)}
        />
      )}
    </Column>
  );
}
