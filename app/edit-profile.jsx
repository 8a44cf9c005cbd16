import { ProfileSheet } from '@/components/profile/ProfileSheet';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { LoadingSheet } from '@/components/ui/LoadingSheet';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useNightOutcomes } from '@/hooks/useNightOutcomes';
import { useUpdateProfile } from '@/hooks/useProfileMutations';

const TITLE = 'Edit profile';

function EditProfileForm({ profile, firstNightDate }) {
  const form = useProfileForm({ profile, firstNightDate });
  const update = useUpdateProfile();

  return (
    <ProfileSheet
      title={TITLE}
      form={form}
      mutation={update}
      submitLabel="Save"
      onSubmit={(fields) => update.submit({ ...fields, id: profile.id })}
    />
  );
}

export default function EditProfileScreen() {
  const profile = useActiveProfile();
  const outcomesQuery = useNightOutcomes();

  if (!outcomesQuery.data) {
    return <LoadingSheet title={TITLE} queries={[outcomesQuery]} />;
  }
  return (
    <EditProfileForm
      key={profile.id}
      profile={profile}
      firstNightDate={outcomesQuery.data[0]?.nightDate}
    />
  );
}
