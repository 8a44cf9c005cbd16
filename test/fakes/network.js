export function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;

  return {
    subscribe: jest.fn((listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    }),

    /** Call it inside `act` once the app is rendered. */
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
