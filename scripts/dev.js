const { concurrently } = require('concurrently');

const PREVIEW_PORT = 8082;

console.log(`Browser preview: http://localhost:${PREVIEW_PORT} (add ?sample=child for a diary)`);

// Each process keeps running when another exits, so the app works without PostgreSQL.
const { result } = concurrently(
  [
    // Only this one gets the terminal: Expo prints its QR code to a TTY and reads keys from it.
    { name: 'phone', command: 'expo start', raw: true },
    { name: 'preview', command: `expo start --port ${PREVIEW_PORT} dev` },
    { name: 'server', command: 'npm run --silent dev --prefix server' },
  ],
  { prefix: 'name' },
);

result.catch(() => {
  process.exitCode = 1;
});
