import { Stack } from 'expo-router';
import { useActiveProfile } from '@/context/ProfilesContext';

/** Setup and the tabs swap here, so that an open sheet never becomes the root stack's first screen. */
export default function HomeLayout() {
  const hasProfile = useActiveProfile() !== null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
    </Stack>
  );
}
