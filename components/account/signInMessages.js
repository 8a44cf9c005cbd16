export const CODE_LIFETIME_MINUTES = 10;

const MILLISECONDS_PER_MINUTE = 60_000;

function describeFailure(error) {
  return error.status === null
    ? 'Morrow could not reach the backup server. Check your internet connection, then try again.'
    : 'Something went wrong with signing in. Please try again in a few minutes.';
}

export function describeRequestError(error) {
  const messages = {
    400: 'That email address cannot be used. Check it for typing mistakes.',
    429: 'Too many codes have been requested. Please try again later; it can take up to a day.',
    503: 'The email could not be sent. Check the address, or try again in a few minutes.',
  };
  return messages[error.status] ?? describeFailure(error);
}

/** The server refuses every bad code alike, so the code's age tells expired from wrong. */
export function describeVerifyError(error, codeAgeMs) {
  const messages = {
    400:
      codeAgeMs >= CODE_LIFETIME_MINUTES * MILLISECONDS_PER_MINUTE
        ? 'That code has expired. Send a new code and use that one.'
        : 'That code is not right. Check the newest email and try again.',
    429: 'There have been too many tries. Please try again later; it can take up to a day.',
  };
  return messages[error.status] ?? describeFailure(error);
}
