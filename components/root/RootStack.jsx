import { PortalHost } from '@rn-primitives/portal';
import { Stack } from 'expo-router';
import { ToastHost } from '@/components/ui/ToastHost';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useSharedFileCleanup } from '@/hooks/useSharedFileCleanup';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';

const FULL_SCREEN = { presentation: 'card', animation: 'fade' };

/** A component of its own, so that each fetch re-renders nothing else. */
function SplashDismissal() {
  useSplashDismissal();
  return null;
}

/** Every route is a sheet, except the tabs and Setup. */
export function RootStack() {
  const hasProfile = useActiveProfile() !== null;
  useSharedFileCleanup();

  return (
    <>
      <Stack screenOptions={{ headerShown: false, presentation: 'modal' }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(tabs)" options={FULL_SCREEN} />
          <Stack.Screen name="check-in" />
          <Stack.Screen name="edit-profile" />
          <Stack.Screen name="add-diary" />
          <Stack.Screen name="medication" />
          <Stack.Screen name="change-dose" />
          <Stack.Screen name="restart-medication" />
          <Stack.Screen name="stop-medication" />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="setup" options={FULL_SCREEN} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <PortalHost />
      <SplashDismissal />
    </>
  );
}
