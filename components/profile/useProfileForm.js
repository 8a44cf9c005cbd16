import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { getLastNightDate, getTonightDate } from '@/lib/nightDates';
import { createProfileFormSchema } from '@/schemas/profileForm';

/**
 * @param {object} [options]
 * @param {object} [options.profile] The profile to edit; without it, the form creates one.
 * @param {string} [options.firstNightDate] The date of that profile's earliest record.
 */
export function useProfileForm({ profile, firstNightDate } = {}) {
  const activeProfile = useActiveProfile();
  const now = useNow();
  const { formatNight } = useDateFormats();
  const firstNight = firstNightDate && {
    nightDate: firstNightDate,
    label: formatNight(firstNightDate, 'dateShort'),
  };

  return useForm({
    resolver: zodResolver(createProfileFormSchema({ todayDate: getTonightDate(now), firstNight })),
    defaultValues: {
      nickname: profile?.nickname ?? '',
      completedBy: (profile ?? activeProfile)?.completedBy ?? 'self',
      treatmentStart: profile?.treatmentStart ?? getLastNightDate(now),
      birthYear: String(profile?.birthYear ?? ''),
      usesAlarm: profile?.usesAlarm ?? false,
      baselineWetNightsPerWeek: profile?.baselineWetNightsPerWeek ?? null,
    },
  });
}
