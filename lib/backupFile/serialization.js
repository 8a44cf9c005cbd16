import { formatPlainDate } from '@/lib/dates/plainDates';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/schemas/backupFile';

const escapeCodeUnit = (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * The text is ASCII, so an app that saves it in another code page cannot change a name or a note.
 *
 * @param {import('@/schemas/backupFile').BackupRecords} records
 */
export function buildBackupFile(records, now) {
  const content = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedAt: now.toISOString(),
    records,
  };
  return {
    fileName: `morrow-backup-${formatPlainDate(now)}-not-encrypted.json`,
    text: JSON.stringify(content).replace(/[\u0080-\uffff]/g, escapeCodeUnit),
    mimeType: 'application/json',
    uti: 'public.json',
  };
}
