import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useMemo } from 'react';
import { View } from 'react-native';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDateFormats, useLocale } from '@/context/LocaleContext';
import { buildReport } from '@/lib/report/reportModel';
import { CalendarPreview } from './CalendarPreview';
import { MedicationsPreview } from './MedicationsPreview';
import { NotesPreview } from './NotesPreview';
import { SignsPreview } from './SignsPreview';
import { SummaryPreview } from './SummaryPreview';

function ReportPreview({ diary, format }) {
  const locale = useLocale();
  const dateFormats = useDateFormats();
  const report = useMemo(
    () => buildReport(diary, { locale, dateFormats }),
    [diary, locale, dateFormats],
  );

  return (
    // The key resets the page of the calendar and of the notes when the range changes.
    <View key={report.rangeLabel} className="gap-3">
      <SummaryPreview report={report} format={format} />
      {format === 'pdf' && <SignsPreview signs={report.signs} />}
      <MedicationsPreview medicationRows={report.medicationRows} />
      <CalendarPreview calendar={report.calendar} />
      {report.notedNights.length > 0 && <NotesPreview notedNights={report.notedNights} />}
    </View>
  );
}

/** @param {{ diary: import('@/lib/report/sharedDiary').ExportDiary, format: 'pdf' | 'csv' }} props */
export function ExportPreview({ diary, format }) {
  if (diary.nightRecords.length > 0) return <ReportPreview diary={diary} format={format} />;

  return (
    <StateMessage
      icon={CalendarSearch}
      title="No records in this range."
      message="Choose other dates, or come back after a check-in."
    />
  );
}
