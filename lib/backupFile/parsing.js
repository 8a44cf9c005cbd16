import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupFileSchema,
  backupHeaderSchema,
} from '@/schemas/backupFile';
import { BackupFileError } from './BackupFileError';
import { assertRecordIntegrity } from './integrity';

export const MAX_BACKUP_MEGABYTES = 50;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;
const SIGNATURE_SEARCH_LENGTH = 200;
const TERMINATOR_PATTERN = /\][\s,]*\}[\s,]*\}$/;

/** The error code of a text that is not JSON. A file can end inside the signature. */
function classifyInvalidJson(text) {
  const prefix = text.slice(0, SIGNATURE_SEARCH_LENGTH).replace(/\s/g, '');
  const startsWithSignature = SIGNATURE.startsWith(prefix.slice(0, SIGNATURE.length));
  if (startsWithSignature && !TERMINATOR_PATTERN.test(text)) return 'truncated';
  return prefix.includes(SIGNATURE) ? 'malformed' : 'foreign';
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupFileError(classifyInvalidJson(text), 'text is not valid JSON', { cause });
  }
}

function parseWithSchema(schema, content) {
  const { data, error } = schema.safeParse(content);
  if (!error) return data;
  const [{ path, message, format }] = error.issues;
  throw new BackupFileError('invalidField', `${path.join('.')}: ${message}`, { path, format });
}

/**
 * Validates the whole text, or throws a BackupFileError.
 *
 * @returns {{ savedAt: string, records: import('@/schemas/backupFile').BackupRecords }}
 */
export function parseBackupText(text) {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new BackupFileError('empty', 'text is empty');

  const content = parseJson(trimmedText);
  if (content?.format !== BACKUP_FORMAT) {
    throw new BackupFileError('foreign', `format must be ${BACKUP_FORMAT}`);
  }
  const { version } = parseWithSchema(backupHeaderSchema, content);
  if (version > BACKUP_VERSION) {
    throw new BackupFileError('newerVersion', `version (${version}) exceeds ${BACKUP_VERSION}`);
  }

  const { savedAt, records } = parseWithSchema(backupFileSchema, content);
  assertRecordIntegrity(records);
  if (records.profile.length === 0) throw new BackupFileError('empty', 'records.profile is empty');
  return { savedAt, records };
}

/** @param {{ size: number, readText: () => Promise<string> }} file `size` is in bytes. */
export async function readBackupFile({ size, readText }) {
  if (size > MAX_BACKUP_BYTES) {
    throw new BackupFileError('tooLarge', `size (${size}) exceeds ${MAX_BACKUP_BYTES} bytes`);
  }
  const text = await readText().catch((cause) => {
    throw new BackupFileError('unreadable', 'readText failed', { cause });
  });
  return parseBackupText(text);
}
