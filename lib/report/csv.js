import Papa from 'papaparse';

const CLINICAL_COLUMNS = [
  'nightDate',
  'outcome',
  'wetEpisodes',
  'wetPatchSize',
  'wokeToToilet',
  'alarmTriggered',
  'wokeToAlarm',
  'fluidsMl',
  'lastDrinkTime',
  'mood',
  'note',
  'medicationsTaken',
  'medicationsNotTaken',
];
const METADATA_COLUMNS = ['createdAt', 'updatedAt', 'deleted', 'syncState', 'id', 'profileId'];

// The pattern behind `escapeFormulae: true` ends in `.*$`, so it misses a cell with a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

function formatDoses(doses) {
  return doses
    .map(({ medicationNameSnapshot: name, doseTextSnapshot: doseText }) =>
      doseText ? `${name} (${doseText})` : name,
    )
    .join('; ');
}

/**
 * One row for each recorded night. Excel reads the file as UTF-8 only with the byte order mark.
 *
 * @param {import('./sharedDiary').ExportDiary} diary
 */
export function buildCsv({ profile: { nickname }, nightRecords }) {
  const fields = [...CLINICAL_COLUMNS, ...(nickname ? ['nickname'] : []), ...METADATA_COLUMNS];
  const data = nightRecords.map((record) => ({
    ...record,
    medicationsTaken: formatDoses(record.doses.filter(({ taken }) => taken)),
    medicationsNotTaken: formatDoses(record.doses.filter(({ taken }) => !taken)),
    nickname,
  }));
  const text = Papa.unparse({ fields, data }, { newline: '\r\n', escapeFormulae: FORMULA_START });
  return Papa.BYTE_ORDER_MARK + text;
}
