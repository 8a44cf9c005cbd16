import { createProfile, removeDiary, setActiveProfile, updateProfile } from '@/db/profiles';
import { useDiaryMutation } from './useDiaryMutation';

export function useCreateProfile() {
  return useDiaryMutation(createProfile);
}

/** Takes `{ id, ...changedFields }`. */
export function useUpdateProfile() {
  return useDiaryMutation(updateProfile);
}

/** Takes a profile id. */
export function useSwitchDiary() {
  return useDiaryMutation(setActiveProfile);
}

/** Takes a profile id. */
export function useRemoveDiary(onSuccess) {
  return useDiaryMutation(removeDiary, { onSuccess });
}
