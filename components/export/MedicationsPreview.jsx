import Pill from 'lucide-react-native/icons/pill';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { joinCaption } from '@/lib/text';

export function MedicationsPreview({ medicationRows }) {
  return (
    <RowGroup>
      {medicationRows.length === 0 && (
        <Row icon={Pill} tone="muted" title="Medication" caption="None in this range" />
      )}
      {medicationRows.map(({ name, dose, dates, adherence }, index) => (
        <Row
          key={index}
          accessible
          icon={Pill}
          tone="medication"
          title={name}
          caption={`${joinCaption([dose, dates])}\nTaken: ${adherence}`}
        />
      ))}
    </RowGroup>
  );
}
