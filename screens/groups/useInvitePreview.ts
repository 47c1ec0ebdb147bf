import { useAnswer } from '@/hooks/useAnswer';
import { isCode } from '@/lib/groups/invite';
import { Refusal } from '@/lib/refusal';

/** `refusal` is the server's no, as opposed to no answer. Null waits. */
export function useInvitePreview(codeOrToken: string | null) {
  const preview = useAnswer(
    isCode(codeOrToken ?? '') ? 'previewCode' : 'previewLink',
    codeOrToken ? { invite: codeOrToken } : null,
  );
  const refusal = preview.error instanceof Refusal ? preview.error : null;
  return { preview, refusal };
}
