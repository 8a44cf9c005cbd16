import { View } from 'react-native';
import { FailureScreen } from '@/components/root/FailureScreen';
import { AppLockContext } from '@/context/AppLockContext';
import { useAppLock } from '@/hooks/useAppLock';
import { useAppLockSetting } from '@/hooks/useAppLockSetting';
import { LockOverlay } from './LockOverlay';

/** `children` stay mounted under the overlay, so an open form keeps its input. */
function LockableContent({ isEnabled, children }) {
  const lock = useAppLock(isEnabled);

  return (
    <AppLockContext value={lock}>
      {/* A collapsable view would reparent the native screens whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={lock.isLocked} className="flex-1">
        {children}
      </View>
      {lock.isCovered && <LockOverlay />}
    </AppLockContext>
  );
}

/** Renders nothing until the setting is read, so the content and its overlay share a first frame. */
export function AppLock({ children }) {
  const settingQuery = useAppLockSetting();

  if (settingQuery.isLoadingError) {
    return (
      <FailureScreen
        title="Morrow could not start"
        message="Its settings could not be read just now. Nothing has been deleted."
        onRetry={() => settingQuery.refetch()}
      />
    );
  }
  if (settingQuery.isPending) return null;
  return <LockableContent isEnabled={settingQuery.data}>{children}</LockableContent>;
}
