import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

export function DeleteDataRow() {
  return (
    <RowGroup>
      <Row
        icon={Trash}
        tone="destructive"
        title="Delete all data"
        onPress={() => router.navigate('/delete-data')}
      />
    </RowGroup>
  );
}
