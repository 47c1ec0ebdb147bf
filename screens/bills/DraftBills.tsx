import { Section } from '@/components/Section';
import { usePaged } from '@/hooks/usePaged';
import { useSession } from '@/hooks/useSession';
import { draftsOf } from '@/lib/bills/refs';
import { BillList } from './BillList';

export function useDraftBills() {
  const { uid } = useSession();
  return usePaged((limit) => draftsOf(uid, limit), 3);
}

export function DraftBills(drafts: ReturnType<typeof useDraftBills>) {
  if (drafts.rows.length === 0) return null;
  return (
    <Section title="Being split">
      <BillList {...drafts} />
    </Section>
  );
}
