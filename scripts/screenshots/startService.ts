import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';

const STARTUP_TIMEOUT_MS = 180_000;

export interface Service {
  url: string;
  stopService: () => Promise<void>;
}

/** Runs a Node program that serves HTTP on a free port, and resolves when it answers. */
export async function startService(
  getArguments: (port: string) => string[],
  env: Record<string, string>,
): Promise<Service> {
  const port = String(await getPort());
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, getArguments(port), {
    env: { ...process.env, ...env, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopService(): Promise<void> {
    child.kill();
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const [attempt] = await Promise.allSettled([fetch(url)]);
    if (attempt.status === 'fulfilled') return { url, stopService };
    await setTimeout(300);
  }
  await stopService();
  throw new Error(`node ${getArguments(port).join(' ')} did not answer on ${url}`);
}
