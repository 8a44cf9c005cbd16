import { getAllowedBaseUrl } from '../baseUrl';

it.each(['https://backup.example.com', 'http://localhost:3000'])(
  'allows %s in a release',
  (url) => {
    expect(getAllowedBaseUrl(url, { isRelease: true })).toBe(url);
  },
);

it.each(['http://backup.example.com', 'http://localhost.example.com', undefined])(
  'refuses %s in a release',
  (url) => {
    expect(getAllowedBaseUrl(url, { isRelease: true })).toBeNull();
  },
);

it('allows a LAN address over HTTP in development', () => {
  expect(getAllowedBaseUrl('http://192.168.1.10:3000', { isRelease: false })).toBe(
    'http://192.168.1.10:3000',
  );
});
