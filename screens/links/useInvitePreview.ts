import { useState } from 'react';
import { useAnswer } from '@/hooks/useAnswer';
import { secretOf, type Invite } from '@/lib/groups/invite';
import type { LinkPreview } from '@/lib/links/preview';
import type { Loadable } from '@/lib/loadable';
import { Refusal } from '@/lib/refusal';
import { drawnLink } from '@/services/firstView';

type Previewed = {
  preview: Loadable<LinkPreview>;
  /** The server's no, as opposed to no answer or "not now". */
  refusal: Refusal | null;
};

/** What came with the page stands until `retry`. Null waits. */
export function useInvitePreview(invite: Invite | null): Previewed {
  const [drawn, setDrawn] = useState(drawnLink);
  const link = invite && 'token' in invite ? invite : null;
  const isDrawn =
    !!drawn && drawn.token === link?.token && drawn.planId === link.plan;
  const preview = useAnswer(
    link ? 'previewLink' : 'previewCode',
    invite && !isDrawn
      ? { invite: secretOf(invite), planId: link?.plan }
      : null,
  );
  if (isDrawn) {
    const retry = () => setDrawn(null);
    return {
      preview: { status: 'ready', data: drawn.preview, retry },
      refusal: null,
    };
  }
  const { error } = preview;
  const refusal =
    error instanceof Refusal && error.code !== 'unavailable' ? error : null;
  return { preview, refusal };
}
