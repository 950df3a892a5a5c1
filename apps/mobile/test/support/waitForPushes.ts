import { waitFor } from '@testing-library/react-native';
import type { TestUser } from '../../../server/test/support/fixtures';
import { callControlRoute } from '../../../server/test/support/requests';

/** Waits until the server has run the company's due tasks, and returns every push that `user` was sent. */
export async function waitForPushes(user: TestUser) {
  await waitFor(async () => expect(await callControlRoute('/due-task-count', { companyId: user.company_id })).toBe(0));
  return callControlRoute('/pushes', { userId: user.id });
}
