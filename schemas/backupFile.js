import * as z from 'zod';
import { timestampSchema } from './fields';
import { RECORD_SCHEMAS } from './records';

export const BACKUP_FORMAT = 'morrow-backup';
export const BACKUP_VERSION = 1;

/** @typedef {Record<import('./records').RecordType, object[]>} BackupRecords */

/** The part of a backup file that every version shares. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const backupFileSchema = backupHeaderSchema.extend({
  savedAt: timestampSchema,
  records: z.object(
    Object.fromEntries(
      Object.entries(RECORD_SCHEMAS).map(([recordType, schema]) => [recordType, z.array(schema)]),
    ),
  ),
});
