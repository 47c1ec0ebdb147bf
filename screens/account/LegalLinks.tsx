import { useState } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import {
  LEGAL_DOCUMENTS,
  type LegalDocument,
} from '@/lib/account/legal/documents';
import { backend } from '@/services/backend';
import { Passages } from './Passages';

/** Each opens in a sheet, so that it needs no navigator and no connection. */
export function LegalLinks() {
  const [open, setOpen] = useState<LegalDocument | null>(null);
  return (
    <Row wrap centered gap="none">
      {LEGAL_DOCUMENTS.map((legal) => (
        <Button
          key={legal.path}
          kind="link"
          label={legal.title}
          onPress={() => setOpen(legal)}
        />
      ))}
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(null)}>
          <Passages passages={open.passages(backend().config.contactEmail)} />
        </Sheet>
      )}
    </Row>
  );
}
