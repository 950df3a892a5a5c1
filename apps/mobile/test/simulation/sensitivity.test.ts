// Each test puts a defect between the phones and the server, to show that the simulation notices it.
import { randomUUID } from 'node:crypto';
import { runSimulation } from './runSimulation';

const MESSAGE_PATH_PATTERN = /\/messages\/[\w-]+$/;

async function findViolations(sendToServer: typeof fetch) {
  return (await runSimulation({ seed: 'sensitivity', operationCount: 30, sendToServer })).violations;
}

test('notices a write that is acknowledged and not stored', async () => {
  const violations = await findViolations(async (url, options) =>
    MESSAGE_PATH_PATTERN.test(url) ? new Response(options.body) : fetch(url, options),
  );

  expect(violations).toContainEqual(expect.stringMatching(/^lost write/));
});

test('notices a write that is stored twice', async () => {
  const violations = await findViolations(async (url, options) => {
    if (MESSAGE_PATH_PATTERN.test(url))
      await fetch(url.replace(MESSAGE_PATH_PATTERN, `/messages/${randomUUID()}`), options);
    return fetch(url, options);
  });

  expect(violations).toContainEqual(expect.stringMatching(/^duplicate/));
});

test('notices a pull that skips changes', async () => {
  const violations = await findViolations(async (url, options) => {
    const response = await fetch(url, options);
    if (!url.includes('/sync?') || !response.ok) return response;
    const page = await response.json();
    return Response.json({ ...page, changes: { ...page.changes, messages: undefined } });
  });

  expect(violations).toContainEqual(expect.stringMatching(/^phone of .* lacks messages/));
});
