import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useDeferredValue, useRef, useState, type Ref } from 'react';
import { Screen } from '@/components/Screen';
import { useSession } from '@/hooks/useSession';
import type { Bill, BillLine, Claims } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import { billSubtitle } from '@/lib/bills/wording';
import type { WithId } from '@/lib/refs';
import { ShareLinkButton } from '../../sharing/links';
import { DraftFooter } from './DraftFooter';
import { DraftMenu } from './DraftMenu';
import { DRAFT_SHEETS } from './draftSheets';
import { DraftSummary } from './DraftSummary';
import { LineList } from './LineList';
import {
  OpenDraftProvider,
  useDraft,
  type OpenDraft,
  type SheetName,
} from './useDraft';

type FrameProps = { bill: WithId<Bill>; listRef: Ref<FlashListRef<BillLine>> };

const Frame = memo(function Frame({ bill, listRef }: FrameProps) {
  const { uid } = useSession();
  const claiming = isReadyToClaim(bill);
  return (
    <Screen
      list={claiming}
      title={bill.title}
      subtitle={billSubtitle(bill, uid)}
      actions={
        <>
          <ShareLinkButton bill={bill} />
          <DraftMenu />
        </>
      }
      footer={(claiming || bill.mode === 'equal') && <DraftFooter />}
    >
      {claiming ? (
        <LineList ref={listRef} lines={bill.lines} />
      ) : (
        <DraftSummary />
      )}
    </Screen>
  );
});

type Props = { saved: WithId<Bill>; claims: WithId<Claims>[] };

const DraftScreen = memo(function DraftScreen({ saved, claims }: Props) {
  const { navigate } = useNavigation();
  const draft = useDraft(saved, claims);
  const [sheet, showSheet] = useState<SheetName | null>(null);
  const [highlighting, setHighlighting] = useState(false);
  const listRef = useRef<FlashListRef<BillLine>>(null);

  const open: OpenDraft = {
    ...draft,
    highlighting,
    showSheet,
    showLine(lineId) {
      setHighlighting(true);
      const index = draft.bill.lines.findIndex(({ id }) => id === lineId);
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
    openEditor(start) {
      showSheet(null);
      navigate('EditBill', { billId: saved.id, ...start });
    },
  };
  const OpenSheet = sheet && DRAFT_SHEETS[sheet];
  return (
    <OpenDraftProvider draft={open}>
      <Frame bill={draft.bill} listRef={listRef} />
      {OpenSheet && <OpenSheet draft={open} onClose={() => showSheet(null)} />}
    </OpenDraftProvider>
  );
});

/** Each row shows a new claim by itself, and the rest of the screen follows. */
export function DraftView({ saved, claims }: Props) {
  return <DraftScreen saved={saved} claims={useDeferredValue(claims)} />;
}
