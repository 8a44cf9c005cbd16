import { useDiaryMutation } from './useDiaryMutation';
import { createProfile, updateProfile } from '@/db/profiles';

export function useCreateProfile() {
  return useDiaryMutation(createProfile);
}

/** Takes `{ id, ...changedFields }`. */
export function useUpdateProfile() {
  return useDiaryMutation(updateProfile);
}
