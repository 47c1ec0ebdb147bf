import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAttempt } from '@/hooks/useAttempt';
import { canSavePictures, SAVED_TO, savePicture } from '@/services/files';
import { toastDone } from '@/utils/toasts';

type Props = {
  fileName: string;
  /** The picture, in base64. */
  draw(): Promise<string>;
  advice: string;
};

/** A phone cannot scan its own screen, but every wallet can read a saved picture. */
export function SaveCode({ fileName, draw, advice }: Props) {
  const { run, busy, problem } = useAttempt();

  async function save() {
    await savePicture(fileName, await draw());
    toastDone(`Saved to your ${SAVED_TO}. Upload it in your wallet’s scanner.`);
  }

  return (
    <>
      {canSavePictures() && (
        <Button
          small
          kind="tinted"
          tone="sky"
          icon="download"
          label={`Save to ${SAVED_TO}`}
          busy={busy}
          onPress={() => run(save)}
        />
      )}
      {!!problem && <Banner tone="red" message={problem} />}
      <Text variant="secondary" color="muted" centered>
        Scan it, or {canSavePictures() ? 'save' : 'screenshot'} it and upload it
        in your wallet. {advice}
      </Text>
    </>
  );
}
