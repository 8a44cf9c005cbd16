import { existsSync } from 'node:fs';

if (!existsSync(new URL('../node_modules', import.meta.url))) {
  console.error('Backup server not started: run `npm ci --prefix server` to install its packages.');
  process.exit(1);
}

// A static import would fail to resolve the packages before the check above runs.
const { startDevServer } = await import('./devServer.js');

try {
  await startDevServer();
} catch (error) {
  console.error(`Backup server not started: ${error.message}`);
  process.exit(1);
}
