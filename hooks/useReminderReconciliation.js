import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useNow } from '@/context/ClockContext';
import { useDatabase } from '@/context/DatabaseContext';
import { useProfiles } from '@/context/ProfilesContext';
import { createReminderReconciler } from './createReminderReconciler';
import { useReminderRangeNights } from './useReminderRangeNights';

/** Keeps the scheduled reminders current, and returns the value of RemindersContext. */
export function useReminderReconciliation() {
  const { notifications } = useAdapters();
  const database = useDatabase();
  const profiles = useProfiles();
  const { data: recordedNights } = useReminderRangeNights();
  // `now` changes on each return to the foreground, when the permission or time zone may have too.
  const now = useNow();

  const [status, setStatus] = useState({ permission: null, hasFailed: false });
  const [reconcile] = useState(() =>
    createReminderReconciler({ database, notifications }, (changes) =>
      setStatus((previousStatus) => ({ ...previousStatus, ...changes })),
    ),
  );

  useEffect(() => {
    reconcile();
  }, [reconcile, profiles, recordedNights, now]);

  // Removing the last diary unmounts the tabs before the effect above sees the empty list.
  useEffect(() => () => void reconcile(), [reconcile]);

  return useMemo(() => ({ ...status, reconcile }), [status, reconcile]);
}
