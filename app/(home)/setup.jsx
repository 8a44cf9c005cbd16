import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SkyScreen } from '@/components/art/SkyScreen';
import { SaveErrorNotice } from '@/components/form/SaveErrorNotice';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCreateProfile } from '@/hooks/useProfileMutations';

export default function SetupScreen() {
  const insets = useSafeAreaInsets();
  const { control, handleSubmit } = useProfileForm();
  const creation = useCreateProfile();

  return (
    <SkyScreen
      header={
        <View className="pb-6 pt-4">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} className="text-3xl">
            Morrow
          </Text>
          <Text variant="label">A kind diary for bedwetting treatment.</Text>
        </View>
      }
    >
      <ProfileFields control={control} />
      <View className="flex-row justify-center gap-1.5 px-2">
        <Icon as={ShieldCheck} size={16} />
        <Text variant="caption" className="shrink">
          Free and private. Backup is up to you.
        </Text>
      </View>
      <View className="grow justify-end gap-2" style={{ paddingBottom: insets.bottom }}>
        {creation.isError && <SaveErrorNotice />}
        <Button
          label="Get started"
          isBusy={creation.isPending || creation.isSuccess}
          onPress={handleSubmit(creation.submit)}
        />
        <Button
          label="Back up or restore a diary"
          variant="plain"
          onPress={() => router.navigate('/restore')}
        />
      </View>
    </SkyScreen>
  );
}
