import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';

/** A Row that hands over to another app, and shows `errorMessage` below itself if `onOpen` rejects. */
export function ExternalRow({ onOpen, errorMessage, ...rowProps }) {
  const opening = useGuardedMutation({ mutationFn: onOpen });

  return (
    <View className={opening.isError ? 'pb-3' : ''}>
      <Row onPress={() => opening.mutate()} {...rowProps} />
      {opening.isError && <Notice tone="error" message={errorMessage} />}
    </View>
  );
}
