import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { TapShield } from '@/components/TapShield';
import { SessionContext } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignedOutLink } from '@/screens/links/SignedOutLink';
import { takeOver } from '@/services/firstView';
import { openedLink, watchLinks } from '@/services/openedLink';
import { session, type Session } from '@/services/session';
import { accountCode, startFailed } from './accountCode';
import { AppFrame } from './AppFrame';
import { Starting } from './Starting';

function SignedOut() {
  const link = useSignal(openedLink);
  return (
    <AppFrame>
      {link ? <SignedOutLink path={link} /> : <SignInScreen />}
    </AppFrame>
  );
}

function SessionRoot({ account }: { account: Session | null }) {
  const code = useSignal(accountCode);
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={account}>
        {account && code ? <code.SignedIn /> : <SignedOut />}
      </SessionContext>
    </QueryClientProvider>
  );
}

export function App() {
  const account = useSignal(session);
  const hasScreen = useSignal(startFailed) || account !== undefined;
  useEffect(() => watchLinks(), []);
  useEffect(() => {
    if (hasScreen) void takeOver();
  }, [hasScreen]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ErrorBoundary>
        {/* Keyed, so that nothing in memory passes from one account to the next. */}
        {account === undefined ? (
          <Starting />
        ) : (
          <SessionRoot key={account?.uid} account={account} />
        )}
      </ErrorBoundary>
      <TapShield />
    </SafeAreaProvider>
  );
}
