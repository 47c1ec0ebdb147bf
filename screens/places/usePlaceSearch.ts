import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import type { Loadable } from '@/lib/loadable';
import { AREA_LABELS } from '@/lib/places/areas';
import {
  keyOf,
  valuesOf,
  type Criterion,
  type SearchFilter,
} from '@/lib/places/criteria';
import type { SearchReply } from '@/lib/places/search/reply';
import { sendCommand } from '@/services/commands';

const TYPING_PAUSE_MS = 250;

/** Reports a text once it has stopped changing. */
export function useTypingPause(text: string, report: (text: string) => void) {
  useEffect(() => {
    const timer = setTimeout(() => report(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, report]);
}

type Asked = { text: string; filters: SearchFilter[]; dropped: string[] };

const NOTHING_ASKED: Asked = { text: '', filters: [], dropped: [] };

function joinPages([first, ...rest]: SearchReply[]) {
  // A review between two pages can move a place across the break.
  const places = [first, ...rest].flatMap((page) => page?.results ?? []);
  const results = [
    ...new Map(places.map((place) => [place.id, place])).values(),
  ];
  return first && { ...first, results };
}

function useReplies(asked: Asked, byTier: boolean) {
  const online = useOnline();
  const query = useInfiniteQuery({
    queryKey: ['searchPlaces', asked, byTier],
    queryFn: ({ pageParam: offset }) =>
      sendCommand('searchPlaces', { ...asked, byTier, offset }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => joinPages(pages),
    placeholderData: keepPreviousData,
    enabled: online,
    // `sendCommand` does its own retrying and connection check.
    retry: false,
    networkMode: 'always',
    refetchOnWindowFocus: false,
  });
  const { data, refetch } = query;
  const retry = useCallback(
    () => void refetch({ cancelRefetch: false }),
    [refetch],
  );
  // The person may be back from writing a review.
  useFocusEffect(retry);

  const failed = query.isLoadingError && !query.isFetching;
  const found: Loadable<SearchReply> =
    online && data
      ? { status: 'ready', data, retry }
      : { status: !online ? 'offline' : failed ? 'failed' : 'loading', retry };
  return {
    found,
    /** What is shown answers an earlier question. */
    outdated: query.isPlaceholderData,
    loadingMore: query.isFetchingNextPage,
    moreFailed: query.isFetchNextPageError && !query.isFetching,
    loadMore: query.hasNextPage
      ? () => void query.fetchNextPage({ cancelRefetch: false })
      : undefined,
  };
}

/** What a person has asked for, and the server's answer to it. */
export function usePlaceSearch({ byTier = false } = {}) {
  const [text, setText] = useState('');
  const [asked, setAsked] = useState(NOTHING_ASKED);

  const ask = useCallback((typed: string) => {
    setAsked((old) => {
      const next = typed.trim();
      if (next === old.text) return old;
      // A removed chip stays away while the same search is being added to.
      return {
        ...old,
        text: next,
        dropped: next.startsWith(old.text) ? old.dropped : [],
      };
    });
  }, []);

  useTypingPause(text, ask);

  const replies = useReplies(asked, byTier);
  const understood = (replies.found.data?.understood ?? []).filter(
    (each) => !asked.dropped.includes(keyOf(each)),
  );

  function drop(criteria: Criterion[]) {
    const keys = criteria.map(keyOf);
    setAsked((old) => ({
      ...old,
      filters: old.filters.filter((filter) => !keys.includes(keyOf(filter))),
      dropped: [
        ...old.dropped,
        ...understood.map(keyOf).filter((key) => keys.includes(key)),
      ],
    }));
  }

  return {
    ...replies,
    text,
    setText,
    submit(typed: string) {
      setText(typed);
      ask(typed);
    },
    asked,
    understood,
    /** The first landmark or area that was typed. */
    near: [
      ...valuesOf(understood, 'near'),
      ...valuesOf(understood, 'area').map((area) => AREA_LABELS[area]),
    ][0],
    drop,
    setFilters: (filters: SearchFilter[]) =>
      setAsked((old) => ({ ...old, filters })),
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
