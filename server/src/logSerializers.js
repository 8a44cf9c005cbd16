function getStackFrames({ stack = '', message }) {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}

/**
 * Allowlists of logged fields. An SMTP error's message can quote the recipient, and a pg error's
 * message, detail and where can quote a record. Client addresses and raw URLs are omitted too.
 */
export const logSerializers = {
  err: (error) => ({
    type: error.constructor.name,
    code: error.code,
    responseCode: error.responseCode,
    stack: getStackFrames(error),
  }),
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
};
