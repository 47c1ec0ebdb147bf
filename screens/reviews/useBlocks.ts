import { useProfile } from '@/hooks/useProfile';
import type { Review } from '@/lib/reviews/review';

/** The authors whose reviews and photos I have chosen not to see. */
export function useBlocks() {
  const { profile, write } = useProfile();
  const blocked = profile.data?.blocked ?? {};
  return {
    blockedIds: Object.keys(blocked).filter((uid) => blocked[uid]),
    isShown: (review: Review) => !blocked[review.authorId],
    setBlocked: (uid: string, on: boolean) => write({ blocked: { [uid]: on } }),
  };
}
