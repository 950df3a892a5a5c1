import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../../scripts/bundleServer';
import { startSmtpServer } from '../support/startSmtpServer';
import { server, testServer } from '../support/testServer';

const outputDirectory = resolve(`apps/server/.data/build-${randomUUID()}`);
beforeAll(() => bundleServer(outputDirectory));
afterAll(() => rm(outputDirectory, { recursive: true }));

/** Runs the production build with exactly these variables. Its working directory has no `.env`. */
export function spawnServerProcess(variables: object) {
  const child = spawn(process.execPath, ['main.js'], { cwd: outputDirectory, env: variables });
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(([[code], stderr]) => ({ code, stderr }));
  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  const logLines = createInterface({ input: child.stdout });
  function waitForLogEntry(message: string) {
    return new Promise((resolveEntry, reject) => {
      logLines.on('line', (line) => line.includes(message) && resolveEntry(JSON.parse(line)));
      exit.then(({ stderr }) => reject(new Error(`server exited before logging "${message}": ${stderr}`)), reject);
    });
  }
  return { exit, sendSignal, waitForLogEntry };
}

/** Returns the variables of a process that shares the test server's database, files and token secret. */
export async function createVariables(overrides = {}) {
  return {
    DATABASE_URL: testServer.databaseUrl,
    JWT_SECRET: server.context.settings.jwtSecret,
    STORAGE_DIRECTORY: testServer.storageDirectory,
    SMTP_URL: (await startSmtpServer()).smtpUrl,
    MAIL_FROM: 'app@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  };
}

export async function startServerProcess(overrides = {}) {
  const serverProcess = spawnServerProcess(await createVariables(overrides));
  const { url } = await serverProcess.waitForLogEntry('server started');
  return { ...serverProcess, url };
}
