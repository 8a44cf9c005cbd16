import { Stack } from 'expo-router';

export const unstable_settings = { anchor: 'index' };

export default function MoreLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
