import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/**
 * Runs an entry point with only the given environment. Its working directory has no .env file.
 *
 * @param {string} scriptPath Relative to server/, or absolute.
 */
export function spawnScript(scriptPath, env) {
  const script = fileURLToPath(new URL(scriptPath, new URL('../../', import.meta.url)));
  const cwd = fileURLToPath(new URL('.', import.meta.url));
  const child = spawn(process.execPath, [script], { cwd, env });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  /** Resolves with the first match of pattern in the output; rejects if the process exits first. */
  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      const { exitCode } = await Promise.race([once(child.stdout, 'data'), exited]);
      if (exitCode !== undefined) {
        throw new Error(`${scriptPath} exited (${exitCode}) before printing ${pattern}: ${output}`);
      }
    }
    return output.match(pattern);
  }

  function stop() {
    child.kill('SIGTERM');
    return exited;
  }

  return { exited, waitForOutput, stop };
}
