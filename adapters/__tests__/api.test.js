function loadApi(apiUrl) {
  let api;
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: apiUrl });
  jest.isolateModules(() => ({ api } = require('../api')));
  return api;
}

afterEach(() => jest.restoreAllMocks());

it('reads baseUrl from EXPO_PUBLIC_API_URL', () => {
  expect(loadApi('https://backup.example.com').baseUrl).toBe('https://backup.example.com');
});

it.each([undefined, ''])('has no baseUrl when the variable is %p', (apiUrl) => {
  expect(loadApi(apiUrl).baseUrl).toBeUndefined();
});
