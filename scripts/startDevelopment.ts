import concurrently from 'concurrently';
import { assertDatabaseServerAnswers } from '../apps/server/dev/databases';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

await assertDatabaseServerAnswers();

const env = {
  EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? `http://localhost:${process.env.PORT ?? 3000}`,
};
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Metro, for a development build on a phone: port ${METRO_PORT}`);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx apps/server/dev/main.ts' },
    { name: 'metro', command: `expo start --dev-client --offline --port ${METRO_PORT}`, cwd: 'apps/mobile', env },
    {
      name: 'preview',
      command: `expo start --web --offline --port ${PREVIEW_PORT}`,
      cwd: 'apps/mobile/dev',
      env: { ...env, BROWSER: 'none' },
    },
  ],
  { prefix: 'name', killOthersOn: ['failure', 'success'] },
);

// concurrently has already printed which command failed.
await result.catch(() => (process.exitCode = 1));
