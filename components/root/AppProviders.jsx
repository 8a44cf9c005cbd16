import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SyncProvider } from '@/components/account/SyncProvider';
import { ClockProvider } from '@/context/ClockContext';
import { LocaleProvider } from '@/context/LocaleContext';
import { AppTheme } from './AppTheme';
import { DiaryProvider } from './DiaryProvider';

export function AppProviders({ children }) {
  const [queryClient] = useState(() => new QueryClient());

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppTheme>
            <LocaleProvider>
              <ClockProvider>
                <DiaryProvider>
                  <SyncProvider>{children}</SyncProvider>
                </DiaryProvider>
              </ClockProvider>
            </LocaleProvider>
          </AppTheme>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
