import { BackupFileError } from '@/lib/backupFile/BackupFileError';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backupFile/parsing';

const FILE_MESSAGES = {
  tooLarge: {
    title: 'This file is too large',
    message: `Morrow can restore files of up to ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right one.`,
  },
  unreadable: {
    title: 'This file could not be opened',
    message: 'Check that it is a Morrow backup and has finished downloading to this phone.',
  },
  empty: {
    title: 'This file is empty',
    message: 'It holds no diary. It may not have finished downloading, so try another copy.',
  },
  foreign: {
    title: 'This is not a Morrow backup',
    message:
      'Look for the original file, whose name starts with “morrow-backup”. A PDF or CSV export cannot be restored.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: 'The end of the file is missing. Download it again, or try another copy.',
  },
  malformed: {
    title: 'This backup has been altered',
    message:
      'Its text was changed after it was saved and is no longer valid JSON. Try the original file.',
  },
  newerVersion: {
    title: 'This backup needs a newer Morrow',
    message: 'It was saved by a newer version. Update the app, then choose the file again.',
  },
};

const RECORD_NOUNS = {
  profile: 'Diary',
  medication: 'Medication',
  nightRecord: 'Night',
  medicationDose: 'Dose',
  achievement: 'Badge',
};

const RECORD_ERRORS = {
  duplicateId: 'appears twice',
  mismatchedId: 'has been altered and no longer matches its id',
  missingParent: 'belongs to a diary or night that is not in the file',
};

const FORMAT_HINTS = {
  date: 'Dates must look like 2027-01-31.',
  datetime: 'Times must be in UTC and look like 2027-01-31T07:30:00.000Z.',
};

function describeInvalidRecord({ code, path }) {
  const [, recordType, index, field] = path;
  if (index === undefined) return `The file’s “${path.at(-1)}” is missing or not valid.`;
  const fieldFault = field ? `has a missing or invalid “${field}”` : 'is not valid';
  return `${RECORD_NOUNS[recordType]} ${index + 1} ${RECORD_ERRORS[code] ?? fieldFault}.`;
}

/** @returns {{ title: string, message: string }} */
export function describeFileError(error) {
  if (!(error instanceof BackupFileError)) return FILE_MESSAGES.unreadable;
  return (
    FILE_MESSAGES[error.code] ?? {
      title: 'This backup is damaged',
      message: `${describeInvalidRecord(error)} ${FORMAT_HINTS[error.format] ?? 'Try another copy of the file.'}`,
    }
  );
}
