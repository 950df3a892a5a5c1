import { DAY_MS } from '@groundworks/domain/common/dates';
import { findUser, upsertUser } from '../../src/features/users/queries';
import { type DemoContext, writeAsUser } from './DemoContext';
import { getDemoId } from './demoRecords';

const formerEmployee = {
  name: 'Peter Nyström',
  email: 'peter@bergsmark.example',
  role: 'operator',
  language: 'sv',
} as const;

export async function seedDeletionRequest(context: DemoContext): Promise<void> {
  const id = getDemoId(formerEmployee.email);
  await writeAsUser(context, context.admin, async (scope) => {
    if (await findUser(scope, id)) return;
    const requestedAt = new Date(scope.now.getTime() - 2 * DAY_MS).toISOString();
    await upsertUser(scope, id, { ...formerEmployee, is_active: false, updated_at: requestedAt });
    await scope.transaction
      .updateTable('users')
      .set({ deletion_requested_at: requestedAt })
      .where('company_id', '=', scope.companyId)
      .where('id', '=', id)
      .execute();
  });
}
