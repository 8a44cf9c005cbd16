import { FailureScreen } from './FailureScreen';

/** @param {import('expo-router').ErrorBoundaryProps} props */
export function CrashScreen({ retry }) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Morrow could not show this screen. Everything that you saved is still in your diary."
      onRetry={retry}
    />
  );
}
