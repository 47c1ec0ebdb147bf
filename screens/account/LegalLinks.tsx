import { useState } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import {
  LEGAL_DOCUMENTS,
  type LegalDocument,
  type Passage,
} from '@/lib/account/legal';
import { backend } from '@/services/backend';

export function Passages({ passages }: { passages: Passage[] }) {
  return passages.map(({ heading, text }) => (
    <Column key={heading} gap="xs">
      <Text role="heading" aria-level={3} variant="strong">
        {heading}
      </Text>
      <Text variant="secondary" color="muted" selectable>
        {text}
      </Text>
    </Column>
  ));
}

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
