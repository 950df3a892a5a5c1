import { expect, test } from 'vitest';
import { deleteExpiredCredentialsTask } from '../../src/features/auth/deleteExpiredCredentials';
import { createCompanyAdmin, generateEmail, inviteUser, updateUser } from '../support/fixtures';
import { server } from '../support/testServer';

test("deletes only the mistyped address's account after an invitation is corrected", async () => {
  const admin = await createCompanyAdmin();
  const correctEmail = generateEmail();
  await updateUser(admin, await inviteUser(admin), { email: correctEmail });

  await deleteExpiredCredentialsTask.run(server.context, {});

  const accounts = await server.context.database.selectFrom('accounts').select('email').execute();
  expect(new Set(accounts.map((account) => account.email))).toEqual(new Set([admin.email, correctEmail]));
});
