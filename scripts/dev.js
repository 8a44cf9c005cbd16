const { concurrently } = require('concurrently');

const PREVIEW_PORT = 8082;

console.log(`Browser preview: http://localhost:${PREVIEW_PORT} (add ?sample=child for a diary)`);

const { result } = concurrently(
  [
    // Only this one gets the terminal: Expo prints its QR code to a TTY and reads keys from it.
    { name: 'phone', command: 'expo start', raw: true },
    { name: 'preview', command: `expo start --port ${PREVIEW_PORT} dev` },
    { name: 'server', command: 'npm run --silent dev --prefix server' },
  ],
  // Expo takes Ctrl+C as a key and exits with 0, which must stop the others. A failure must not:
  // the app works without PostgreSQL.
  { prefix: 'name', killOthersOn: ['success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
