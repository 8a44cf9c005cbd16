import { TIME_OF_DAY_LABELS } from '@/constants/nightLabels';
import { listAdherenceByDoseText } from '@/lib/medications/adherence';
import { formatCount } from '@/lib/text';

function formatDose({ doseText, medication }) {
  const timeOfDay = medication && TIME_OF_DAY_LABELS[medication.timeOfDay].toLowerCase();
  return [doseText, timeOfDay].filter(Boolean).join(', ');
}

/** A medication's own dates describe a row only if it has not been edited or deleted since. */
function formatDates(row, rows, { formatDate, formatRange }) {
  const { medication } = row;
  const isUnchanged = rows
    .filter((otherRow) => otherRow.medication === medication)
    .every(({ doseText }) => doseText === medication?.doseText);
  if (!isUnchanged) return formatRange(row, 'dateShort');
  const { startDate, endDate } = medication;
  return endDate === null
    ? `from ${formatDate(startDate, 'dateShort')}`
    : formatRange({ from: startDate, to: endDate }, 'dateShort');
}

function formatAdherence({ takenCount, nightCount, unansweredCount, percent }) {
  if (percent === null) return 'No recorded nights';
  const counts = `${takenCount} of ${formatCount(nightCount, 'night')} (${percent}%)`;
  return unansweredCount === 0 ? counts : `${counts}, ${unansweredCount} not answered`;
}

/** @returns {{ name: string, dose: string, dates: string, adherence: string }[]} */
export function listMedicationRows({ nightRecords, medications, range }, dateFormats) {
  const rows = listAdherenceByDoseText(nightRecords, medications, range);
  return rows.map((row) => ({
    name: row.name,
    dose: formatDose(row),
    dates: formatDates(row, rows, dateFormats),
    adherence: formatAdherence(row),
  }));
}
