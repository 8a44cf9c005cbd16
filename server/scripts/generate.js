import { writeFile } from 'node:fs/promises';
import { buildGeneratedFiles } from './generatedFiles.js';

for (const { url, content } of await buildGeneratedFiles()) {
  await writeFile(url, content);
}
