import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { LockBackdrop } from './LockBackdrop';
import { UnlockPanel } from './UnlockPanel';

/** @param {{ lock: ReturnType<typeof import('@/hooks/useAppLock').useAppLock> }} props */
export function LockOverlay({ lock }) {
  const lockScreen = <LockBackdrop>{lock.isLocked && <UnlockPanel lock={lock} />}</LockBackdrop>;

  // react-native-screens keeps a window overlay above every sheet, even one presented later.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{lockScreen}</FullWindowOverlay>;

  // The modal's own window takes Back and the focus, and covers native pickers. It can appear a
  // frame late, so a backdrop in the app's window covers the content first.
  return (
    <>
      <LockBackdrop />
      {lock.isLocked && (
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
