import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import type { LinkPreview } from '@/lib/links/preview';
import { NOT_KEPT } from '@/lib/links/wording';
import { createSignal } from '@/lib/signal';
import { tones, type Tone } from '@/theme';
import { toastProblem } from '@/utils/toasts';
import { LinkPage } from './LinkPage';

type Arrival = {
  preview: LinkPreview;
  chosenId?: string;
  news: string;
  tone: Tone;
};

/** Set from a new guest's first tap until their app has opened. */
export const arrival = createSignal<Arrival | null>(null);

const ignore = () => {};

/** Says what became of a guest's tap while the rest of the app downloads. */
export function Arrived({ news, tone, ...link }: Arrival) {
  return (
    <SafeAreaView style={styles.fill}>
      <LinkPage
        {...link}
        onChoose={ignore}
        status={
          <Banner
            tone={tone}
            title={news}
            message="Loading the rest…"
            action={<ActivityIndicator aria-hidden color={tones[tone].solid} />}
          />
        }
      />
    </SafeAreaView>
  );
}

/** Once the app has opened. On a quick connection, nobody has had time to read that their tap was lost. */
export function useEndArrival() {
  useEffect(() => {
    if (arrival.get()?.news === NOT_KEPT) toastProblem(NOT_KEPT);
    arrival.set(null);
  }, []);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
