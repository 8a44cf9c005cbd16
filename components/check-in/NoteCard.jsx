import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { countCodePoints } from '@/lib/text';
import { MAX_NOTE_LENGTH } from '@/schemas/nightRecord';

export function NoteCard({ control }) {
  const length = countCodePoints(useWatch({ control, name: 'note' }));

  return (
    <Card className="gap-1">
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Anything worth remembering"
        multiline
        // Past this height the input scrolls, so the cursor stays above the keyboard on a small phone.
        className="max-h-36 min-h-24"
      />
      <Text
        variant="caption"
        className={length > MAX_NOTE_LENGTH ? 'text-right text-destructive' : 'text-right'}
      >
        {length} of {MAX_NOTE_LENGTH}
      </Text>
    </Card>
  );
}
