import * as SplashScreen from 'expo-splash-screen';
import { AppLock } from '@/components/app-lock/AppLock';
import { AppProviders } from '@/components/root/AppProviders';
import { RootStack } from '@/components/root/RootStack';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

// A sheet opened by a link or a reminder closes onto the tabs.
export const unstable_settings = { anchor: '(home)' };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <AppProviders>
      <AppLock>
        <RootStack />
      </AppLock>
    </AppProviders>
  );
}
