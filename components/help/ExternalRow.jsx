import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';

/** A Row that hands over to another app, and shows `errorMessage` below itself if `open` rejects. */
export function ExternalRow({ open, errorMessage, ...rowProps }) {
  const opening = useMutation({ mutationFn: open, networkMode: 'always', gcTime: 0 });

  return (
    <View className={opening.isError ? 'pb-3' : ''}>
      <Row onPress={() => opening.mutate()} {...rowProps} />
      {opening.isError && <Notice tone="error" message={errorMessage} />}
    </View>
  );
}
