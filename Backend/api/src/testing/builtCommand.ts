import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const BUILT_COMMAND = join(import.meta.dirname, '../../../../dist/server/main.js');

/** Starts the built server on a free port. `stop` resolves to its exit code. */
export async function startServer() {
  const server = spawn(process.execPath, [BUILT_COMMAND, 'serve'], {
    env: { ...process.env, PORT: '0', HOST: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const stop = async () => {
    server.kill();
    return (await exited)[0];
  };
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) return { url, stop };
  }
  throw new Error('The server stopped without printing its address.');
}
