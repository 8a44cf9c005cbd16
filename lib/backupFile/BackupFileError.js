/** A file that cannot be restored. */
export class BackupFileError extends Error {
  /**
   * @param {'tooLarge' | 'unreadable' | 'empty' | 'foreign' | 'truncated' | 'malformed' |
   *   'newerVersion' | 'invalidField' | 'duplicateId' | 'mismatchedId' | 'missingParent'} code
   * @param {string} message
   * @param {{ cause?: unknown, path?: (string | number)[], format?: string }} [options] `path`
   *   locates the invalid value in the JSON; `format` is zod's name for the form that it lacks.
   */
  constructor(code, message, { cause, path, format } = {}) {
    super(message, { cause });
    this.code = code;
    this.path = path;
    this.format = format;
  }
}
