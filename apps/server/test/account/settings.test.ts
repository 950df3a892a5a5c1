import { expect, test } from 'vitest';
import { createCrew, updateUser } from '../support/fixtures';
import { fetchBody } from '../support/requests';

test("changes only the caller's settings", async () => {
  const { foreman, operator } = await createCrew();

  await fetchBody(operator, 'PATCH', '/me', { language: 'sv' });

  expect(await fetchBody(foreman, 'PATCH', '/me', {})).toMatchObject({ language: 'en' });
});

test('keeps the settings that a request omits', async () => {
  const { operator } = await createCrew();
  await fetchBody(operator, 'PATCH', '/me', { notify_plan: false });

  expect(await fetchBody(operator, 'PATCH', '/me', { language: 'sv' })).toMatchObject({ notify_plan: false });
});

test('ignores a role among the settings', async () => {
  const { operator } = await createCrew();

  expect(await fetchBody(operator, 'PATCH', '/me', { language: 'sv', role: 'admin' })).toMatchObject({
    role: 'operator',
  });
});

test("applies an admin's edit that was made before a change of settings", async () => {
  const { admin, operator } = await createCrew();
  const { updated_at } = await updateUser(admin, operator, {});
  await fetchBody(operator, 'PATCH', '/me', { language: 'sv' });

  expect(await updateUser(admin, operator, { name: 'Erik L', updated_at })).toMatchObject({ name: 'Erik L' });
});
