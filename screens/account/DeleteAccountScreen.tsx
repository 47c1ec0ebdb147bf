import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askFirst } from '@/components/Dialogs';
import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { DELETION } from '@/lib/account/legal';
import { leaveDeletedAccount } from '@/services/signOut';
import { useBalances } from '../money/useBalances';
import { Passages } from './LegalLinks';
import { OpenMoneyCard } from './OpenMoneyCard';

export function DeleteAccountScreen() {
  const account = useSession();
  const money = useBalances();
  const { run, busy, problem } = useCommand('deleteAccount', { inline: true });

  async function deleteAccount() {
    const sure = await askFirst({
      title: 'Delete your account for good?',
      message: `This erases ${account.email} from Salusalo, on every device. It cannot be undone.`,
      yes: 'Delete for good',
      no: 'Keep it',
      destructive: true,
    });
    if (sure && (await run({ confirmed: true })).ok)
      await leaveDeletedAccount(account);
  }

  return (
    <Screen
      title="Delete account"
      subtitle={account.email}
      footer={
        <>
          {!!problem && <Banner tone="red" message={problem} />}
          <Button
            tone="red"
            label="Delete my account"
            busy={busy}
            disabled={money.status !== 'ready'}
            onPress={deleteAccount}
          />
        </>
      }
    >
      {money.status === 'ready' ? (
        <OpenMoneyCard balances={money.data} />
      ) : (
        <Unloaded state={money} what="your open bills" cards={1} />
      )}
      <Card>
        <Passages passages={DELETION} />
      </Card>
    </Screen>
  );
}
