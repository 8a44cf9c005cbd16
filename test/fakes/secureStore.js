export function createFakeSecureStore() {
  let storedToken = null;
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async (token) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}
