import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, size, space } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Appear } from './Appear';

/** One narrow column with no header, as for sign-in. It needs no navigator. */
export function CenteredScreen({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={styles.page}>
      <AboveKeyboard>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scroll}
        >
          <Appear style={styles.column}>{children}</Appear>
        </ScrollView>
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  scroll: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  column: {
    width: '100%',
    maxWidth: size.narrowColumn,
    alignSelf: 'center',
    gap: space.lg,
  },
});
