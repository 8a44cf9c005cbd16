import { PortalHost } from '@rn-primitives/portal';
import { Stack } from 'expo-router';
import { ToastHost } from '@/components/ui/ToastHost';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useSharedFileCleanup } from '@/hooks/useSharedFileCleanup';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';

/** A component of its own, so that each fetch re-renders nothing else. */
function SplashDismissal() {
  useSplashDismissal();
  return null;
}

/** Every route is a sheet, except `(home)`, which holds the tabs and Setup. */
export function RootStack() {
  const hasProfile = useActiveProfile() !== null;
  useSharedFileCleanup();

  return (
    <>
      <Stack screenOptions={{ headerShown: false, presentation: 'modal' }}>
        <Stack.Screen name="(home)" options={{ presentation: 'card' }} />
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="check-in" />
          <Stack.Screen name="edit-profile" />
          <Stack.Screen name="add-diary" />
          <Stack.Screen name="medication" />
          <Stack.Screen name="change-dose" />
          <Stack.Screen name="restart-medication" />
          <Stack.Screen name="stop-medication" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <PortalHost />
      <SplashDismissal />
    </>
  );
}
