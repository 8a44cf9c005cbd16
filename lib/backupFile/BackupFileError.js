/** A file that cannot be restored. */
export class BackupFileError extends Error {
  /**
   * @param {'tooLarge' | 'unreadable' | 'empty' | 'foreign' | 'truncated' | 'newerVersion' |
   *   'invalidField' | 'duplicateId' | 'mismatchedId' | 'missingParent'} code
   * @param {string} message
   * @param {{ cause?: unknown, path?: (string | number)[] }} [options] `path` locates the invalid
   *   value in the JSON.
   */
  constructor(code, message, { cause, path } = {}) {
    super(message, { cause });
    this.code = code;
    this.path = path;
  }
}
