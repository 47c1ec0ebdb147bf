import { useRef } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Banner, DraftNote } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSession } from '@/hooks/useSession';
import type { FormDraft } from '@/lib/formDraft';
import { LIMITS } from '@/lib/limits';
import { DIET_LABELS, DIETS } from '@/lib/places/diets';
import type { WithId } from '@/lib/refs';
import { draftPhoto, postedPhoto } from '@/lib/reviews/photos';
import { opinionFields, type Opinion, type Review } from '@/lib/reviews/review';
import { ASPECT_LABELS, ASPECTS } from '@/lib/reviews/summary';
import { PhotosField } from './PhotosField';
import { StarField } from './StarField';
import { usePhotoUploads } from './usePhotoUploads';

const BLANK: Opinion = {
  food: 0,
  ambience: 0,
  service: 0,
  text: '',
  diets: [],
  photoIds: [],
};

type Props = {
  placeName?: string;
  /** The plan or the review that the draft is for. */
  subjectId: string;
  /** The review that is being edited, if any. */
  posted?: WithId<Review>;
  draft: FormDraft | null;
  onDraft(draft: FormDraft | null): void;
  onSubmit(opinion: Opinion, changes: Partial<Opinion>): unknown;
  sending: { busy: boolean; problem: string | null };
};

export function ReviewForm({
  placeName,
  subjectId,
  posted,
  draft,
  onDraft,
  onSubmit,
  sending,
}: Props) {
  const { uid } = useSession();
  const scroller = useRef<ScrollView>(null);
  const { control, handleChanges, getValues, setValue, restored, discard } =
    useDraftForm(opinionFields, posted ?? BLANK, draft, onDraft);
  const [text, diets, photoIds] = useWatch({
    control,
    name: ['text', 'diets', 'photoIds'],
  });
  const uploads = usePhotoUploads(subjectId, (added) =>
    setValue('photoIds', [...new Set([...getValues('photoIds'), ...added])]),
  );

  const showStars = () => scroller.current?.scrollTo({ y: 0 });

  return (
    <Screen
      title={posted ? 'Edit review' : 'Review'}
      subtitle={placeName}
      scrollRef={scroller}
      footer={
        <>
          {!!sending.problem && <Banner tone="red" message={sending.problem} />}
          <Button
            label={posted ? 'Save' : 'Post'}
            busy={sending.busy}
            disabled={uploads.waiting > 0}
            onPress={() =>
              handleChanges(
                (changes, opinion) => onSubmit(opinion, changes),
                showStars,
              )()
            }
          />
        </>
      }
    >
      {restored && (
        <DraftNote
          message="This is the draft that you left."
          onDiscard={discard}
        />
      )}
      <Card>
        {ASPECTS.map((aspect) => (
          <Controller
            key={aspect}
            control={control}
            name={aspect}
            render={({ field, fieldState }) => (
              <StarField
                label={ASPECT_LABELS[aspect]}
                value={field.value}
                onChange={field.onChange}
                problem={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Card>
      <FormField
        control={control}
        name="text"
        label="Your review (optional)"
        placeholder="What should others order? Is it good for a group?"
        hint={`${[...text].length} of ${LIMITS.reviewCharacters} characters`}
        multiline
      />
      <PhotosField
        photos={photoIds.map((id) =>
          posted?.photoIds.includes(id)
            ? postedPhoto(posted.id, id)
            : draftPhoto(uid, id),
        )}
        uploads={uploads}
        onRemove={(removed) =>
          setValue(
            'photoIds',
            photoIds.filter((_, index) => index !== removed),
          )
        }
      />
      <Text variant="label" color="muted">
        Good for these diets (tick only what you are sure of)
      </Text>
      <Row wrap>
        {DIETS.map((diet) => (
          <Chip
            key={diet}
            label={DIET_LABELS[diet]}
            selected={diets.includes(diet)}
            onPress={() =>
              setValue(
                'diets',
                DIETS.filter(
                  (each) => diets.includes(each) !== (each === diet),
                ),
              )
            }
          />
        ))}
      </Row>
      <Text variant="secondary" color="muted">
        Everyone on Salusalo can read this under your name. Your group and plan
        stay private. You can edit it for {LIMITS.reviewEditDays} days after
        posting.
      </Text>
    </Screen>
  );
}
