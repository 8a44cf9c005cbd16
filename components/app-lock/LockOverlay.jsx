import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useAppLockState } from '@/context/AppLockContext';
import { LockBackdrop } from './LockBackdrop';
import { UnlockPanel } from './UnlockPanel';

export function LockOverlay() {
  const { isLocked } = useAppLockState();
  const lockScreen = <LockBackdrop>{isLocked && <UnlockPanel />}</LockBackdrop>;

  // react-native-screens keeps a window overlay above every sheet, even one presented later.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{lockScreen}</FullWindowOverlay>;

  // The modal's own window takes Back and the focus, and covers native pickers. It can appear a
  // frame late, so a backdrop in the app's window covers the content first.
  return (
    <>
      <LockBackdrop />
      {isLocked && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="App lock"
          onRequestClose={() => BackHandler.exitApp()}
        >
          {lockScreen}
        </Modal>
      )}
    </>
  );
}
