import { useMemo, useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { useExportDiary } from '@/hooks/useExportDiary';
import { MAX_EXPORT_YEARS } from '@/lib/report/exportRange';
import { getSharedDiary } from '@/lib/report/sharedDiary';
import { ContentOptions } from './ContentOptions';
import { ExportPreview } from './ExportPreview';
import { RangeOptions } from './RangeOptions';
import { ShareFooter } from './ShareFooter';

const CAP_MESSAGE = `An export covers up to ${MAX_EXPORT_YEARS} years, so this one has the latest ${MAX_EXPORT_YEARS} years of the range. Earlier nights can go in a second export.`;

export function ExportForm() {
  const [selection, setSelection] = useState({ preset: 'all' });
  const [format, setFormat] = useState('pdf');
  const [inclusions, setInclusions] = useState({ includeNickname: true, includeNotes: true });
  const diaryQuery = useExportDiary(selection);
  const { data } = diaryQuery;
  const sharedDiary = useMemo(() => data && getSharedDiary(data, inclusions), [data, inclusions]);
  const canShare = diaryQuery.isSuccess && data.nightRecords.length > 0;

  return (
    <StackScreen
      title="Export"
      footer={<ShareFooter diary={canShare ? sharedDiary : null} format={format} />}
    >
      <RangeOptions selection={selection} onChange={setSelection} />
      {data?.isCapped && <Notice message={CAP_MESSAGE} />}
      <ContentOptions
        format={format}
        onFormatChange={setFormat}
        inclusions={inclusions}
        onInclusionsChange={setInclusions}
      />
      <Section title="Preview">
        <QueryState queries={[diaryQuery]}>
          {() => <ExportPreview diary={sharedDiary} format={format} />}
        </QueryState>
      </Section>
    </StackScreen>
  );
}
