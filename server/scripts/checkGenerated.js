import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildGeneratedFiles } from './generatedFiles.js';

for (const { url, content } of await buildGeneratedFiles()) {
  if (!existsSync(url) || readFileSync(url, 'utf8') !== content) {
    console.error(`${fileURLToPath(url)} is stale: run \`npm run generate --prefix server\``);
    process.exitCode = 1;
  }
}
