import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Dialogs } from '@/components/Dialogs';
import { OverlayHost } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { Toaster } from '@/components/Toaster';
import { useOnline } from '@/hooks/useOnline';
import { colors, space, tones } from '@/theme';

/** What surrounds every screen: the offline strip, sheets, dialogs and toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const online = useOnline();
  return (
    <View style={styles.frame}>
      {!online && (
        <SafeAreaView edges={['top']} role="status" style={styles.strip}>
          <Text variant="pill" color="amber" centered>
            You are offline
          </Text>
        </SafeAreaView>
      )}
      {/* Measures the insets again, since the strip may have taken the top one. */}
      <SafeAreaProvider>
        <OverlayHost>
          {children}
          <Dialogs />
        </OverlayHost>
        <Toaster />
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  strip: { padding: space.xs, backgroundColor: tones.amber.fill },
});
