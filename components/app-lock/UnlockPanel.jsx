import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppLockState } from '@/context/AppLockContext';

export function UnlockPanel() {
  const lock = useAppLockState();

  useEffect(() => {
    Keyboard.dismiss();
    // A link can open a form that focuses its input under the lock.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <StateMessage
      icon={Lock}
      title="Morrow is locked"
      message="Use your face, fingerprint or phone passcode."
    >
      {lock.hasFailed && (
        <Notice tone="error" message="Your phone could not confirm that it is you. Try again." />
      )}
      <Button label="Unlock" isBusy={lock.isPrompting} onPress={lock.requestUnlock} />
    </StateMessage>
  );
}
