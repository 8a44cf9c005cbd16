import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { ThemeScope } from '@/components/ui/ThemeScope';

/** Replaces the whole app, so it depends on no provider. */
export function FailureScreen({ title, message, onRetry }) {
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  return (
    <ThemeScope className="flex-1 bg-background">
      <ScrollView contentContainerClassName="grow justify-center px-4 py-16">
        <StateMessage icon={CircleAlert} tone="accent" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </StateMessage>
      </ScrollView>
    </ThemeScope>
  );
}
