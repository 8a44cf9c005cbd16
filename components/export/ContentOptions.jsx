import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { SwitchRow } from '@/components/form/SwitchRow';
import { toOptions } from '@/components/form/toOptions';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

const FORMAT_OPTIONS = toOptions({ pdf: 'PDF', csv: 'CSV' });
const FORMAT_HINTS = {
  pdf: 'A summary for the doctor or nurse to read or print.',
  csv: 'Every answer of every night, for a spreadsheet.',
};

export function ContentOptions({ format, onFormatChange, inclusions, onInclusionsChange }) {
  const { includeNickname, includeNotes } = inclusions;

  return (
    <RowGroup>
      <View className="gap-2 py-3">
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={onFormatChange}
        />
        <Text variant="caption" className="px-1">
          {FORMAT_HINTS[format]}
        </Text>
      </View>
      <SwitchRow
        icon={UserRound}
        title="Include nickname"
        caption={includeNickname ? null : 'Taken out of notes too'}
        value={includeNickname}
        onChange={(value) => onInclusionsChange({ ...inclusions, includeNickname: value })}
      />
      <SwitchRow
        icon={NotebookPen}
        tone="accent"
        title="Include notes"
        value={includeNotes}
        onChange={(value) => onInclusionsChange({ ...inclusions, includeNotes: value })}
      />
    </RowGroup>
  );
}
