export function createFakeAuthentication() {
  let result = 'success';
  return {
    isAvailable: jest.fn(async () => result !== 'unavailable'),
    authenticate: jest.fn(async () => result),

    /** Sets the result of every later prompt. `unavailable` is a phone without a passcode. */
    setResult(nextResult) {
      result = nextResult;
    },
  };
}
