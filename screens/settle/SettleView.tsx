import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import { dinersOf, findDiner, runsBill } from '@/lib/bills/seats';
import type { WithId } from '@/lib/refs';
import { sharesOf } from '@/lib/settle/refs';
import { debtorsAmong, type Share } from '@/lib/settle/share';
import { nextStep } from '@/lib/settle/steps';
import { seatShares } from '@/lib/settle/summary';
import { space } from '@/theme';
import { billSubtitle } from '../bills/billSubtitle';
import { ShareLinkButton } from '../groups/ShareLinkButton';
import { RemindButton } from '../notices/RemindButton';
import { BillExtras } from './BillExtras';
import { DinerCard } from './DinerCard';
import { PayerCard } from './PayerCard';
import { ShareRow } from './ShareRow';
import { ShareSheet } from './ShareSheet';
import { StepButton } from './StepButton';

// A usual table is drawn whole, and only a banquet is drawn as it scrolls.
const DRAW_DISTANCE = 1200;

type Props = { bill: WithId<Bill> };

function MyStanding({ bill, shares }: Props & { shares: Share[] }) {
  const { uid } = useSession();
  if (uid === mainPayer(bill).id)
    return <PayerCard bill={bill} shares={shares} />;
  const mine = shares.find(({ dinerId }) => dinerId === uid);
  if (mine) return <DinerCard bill={bill} share={mine} />;
  const coverer = findDiner(bill, findDiner(bill, uid)?.coveredBy);
  return coverer ? (
    <Banner
      tone="mint"
      message={`You have nothing to pay: ${coverer.name} covers you.`}
    />
  ) : (
    <Banner message="You have no share in this bill." />
  );
}

export function SettleView({ bill }: Props) {
  const { uid } = useSession();
  const [openedId, setOpenedId] = useState<string>();
  const stored = useLive(sharesOf(bill.id));
  const shares = useMemo(
    () => seatShares({ diners: dinersOf(bill) }, stored.data ?? []),
    [bill, stored.data],
  );
  const shareOf = (id?: string) => shares.find(({ dinerId }) => dinerId === id);
  const [mine, opened] = [shareOf(uid), shareOf(openedId)];
  const myStep = mine && nextStep(mine, uid);
  const mayRemind = runsBill(bill, uid) && debtorsAmong(shares, uid).length > 0;
  const settled = shares.filter(({ state }) => state === 'received');

  return (
    <Screen
      list
      title={bill.title}
      subtitle={billSubtitle(bill, uid)}
      actions={
        <ShareLinkButton
          groupId={bill.groupId}
          title={bill.title}
          planId={bill.planId}
          billId={bill.id}
        />
      }
      footer={myStep && <StepButton share={mine} step={myStep.name} />}
    >
      {stored.status !== 'ready' && (
        <Unloaded state={stored} what="the shares" />
      )}
      {/* The bill can turn final a moment before its shares arrive. */}
      {stored.data?.length === 0 && <Skeleton />}
      {shares.length > 0 && (
        <FlashList
          data={shares}
          keyExtractor={({ dinerId }) => dinerId}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Column style={styles.top}>
              <MyStanding bill={bill} shares={shares} />
              <Section
                title={`${settled.length} of ${shares.length} settled`}
                action={
                  mayRemind && (
                    <RemindButton
                      command="remindDebts"
                      input={{ billId: bill.id }}
                    />
                  )
                }
              />
            </Column>
          }
          renderItem={({ item }) => (
            <ShareRow
              bill={bill}
              share={item}
              onOpen={() => setOpenedId(item.dinerId)}
            />
          )}
          ListFooterComponent={<BillExtras bill={bill} shares={shares} />}
        />
      )}
      {opened && (
        <ShareSheet
          bill={bill}
          share={opened}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: space.section },
  top: { marginBottom: space.md },
});
