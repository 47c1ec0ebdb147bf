import { Section } from '@/components/Section';
import { usePaged } from '@/hooks/usePaged';
import { useSession } from '@/hooks/useSession';
import { draftsOf } from '@/lib/bills/refs';
import { BillList } from './BillList';

export function DraftBills() {
  const { uid } = useSession();
  const drafts = usePaged((limit) => draftsOf(uid, limit), 3);
  if (drafts.rows.length === 0) return null;
  return (
    <Section title="Open bills">
      <BillList {...drafts} />
    </Section>
  );
}
