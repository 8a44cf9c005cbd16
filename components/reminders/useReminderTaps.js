import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { showToast } from '@/components/ui/ToastHost';
import { useAdapters } from '@/context/AdaptersContext';
import { useActivateReminderTarget } from '@/hooks/useReminderTarget';

/**
 * Opens the night of each tapped reminder; call it in the tabs' layout. Switching diary would reset
 * an open form, so a tap first closes the sheets, which ask if they have unsaved changes, and is
 * deferred until the tabs have focus again.
 */
export function useReminderTaps() {
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  const deferredTapRef = useRef(null);
  const { mutate: openReminder } = useActivateReminderTarget({
    onSuccess(shouldOpen, { nightDate }) {
      if (shouldOpen) openCheckIn(nightDate);
    },
    onError: () =>
      showToast({
        title: 'That night could not be opened',
        message: 'Try choosing it in Calendar.',
      }),
  });

  useEffect(
    () =>
      notifications.subscribeToTaps((reminderData) => {
        if (navigation.isFocused()) {
          openReminder({ ...reminderData, isDeferred: false });
        } else {
          deferredTapRef.current = { ...reminderData, isDeferred: true };
          router.dismissAll();
        }
      }),
    [notifications, navigation, openReminder],
  );

  useFocusEffect(
    useCallback(() => {
      if (deferredTapRef.current) openReminder(deferredTapRef.current);
      deferredTapRef.current = null;
    }, [openReminder]),
  );
}
