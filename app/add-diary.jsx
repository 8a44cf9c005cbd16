import { ProfileSheet } from '@/components/profile/ProfileSheet';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { useCreateProfile } from '@/hooks/useProfileMutations';

export default function AddDiaryScreen() {
  const form = useProfileForm();
  const creation = useCreateProfile();

  return (
    <ProfileSheet
      title="New diary"
      showsDiaryOwner={false}
      completionHref="/"
      form={form}
      mutation={creation}
      submitLabel="Add diary"
      onSubmit={creation.submit}
    />
  );
}
