import { AssetInputSchema } from '@groundworks/domain/assets/schemas';
import { addDaysToDate } from '@groundworks/domain/common/dates';
import { ProjectInputSchema } from '@groundworks/domain/projects/schemas';
import * as v from 'valibot';
import type { TenantScope } from '../../src/database/transactions';
import { selectAssets } from '../../src/features/assets/queries';
import { saveAsset } from '../../src/features/assets/saveAsset';
import { hashPassword } from '../../src/features/auth/passwords';
import { selectChecklistTemplates } from '../../src/features/checks/queries';
import { saveProject } from '../../src/features/projects/saveProject';
import { findUser, markInvitationAccepted, upsertUser } from '../../src/features/users/queries';
import { DEMO_PASSWORD } from './demoAccounts';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoAssets, demoProjects, type DemoUser } from './demoRecords';

const templateNamesByAssetId = {
  [demoAssets.loader.id]: 'Wheel loader',
  [demoAssets.truck.id]: 'Truck',
  [demoAssets.secondTruck.id]: 'Truck',
};

export async function insertUser(scope: TenantScope, { id, ...user }: DemoUser): Promise<void> {
  await upsertUser(scope, id, { ...user, language: 'en', is_active: true, updated_at: scope.now.toISOString() });
  await markInvitationAccepted(scope, id);
}

async function insertAssets(scope: TenantScope, today: string): Promise<void> {
  const templates = await selectChecklistTemplates(scope).execute();
  for (const asset of Object.values(demoAssets)) {
    const template = templates.find(({ name }) => name === templateNamesByAssetId[asset.id]);
    const inspection_due_date = addDaysToDate(today, asset === demoAssets.secondTruck ? -6 : 140);
    await saveAsset(
      scope,
      asset.id,
      v.parse(AssetInputSchema, { ...asset, checklist_id: template?.id, inspection_due_date }),
    );
  }
}

async function insertProjects(scope: TenantScope, today: string): Promise<void> {
  const { sewer, schoolYard, drainage } = demoProjects;
  const utilityMarking = { utility_locate_reference: 'LK-48213', utility_locate_expiry_date: addDaysToDate(today, 3) };
  for (const project of [{ ...sewer, ...utilityMarking }, schoolYard, drainage]) {
    await saveProject(scope, project.id, v.parse(ProjectInputSchema, project));
  }
}

export async function seedAssetsAndProjects(context: DemoContext): Promise<void> {
  await writeAsUser(context, context.admin, async (scope) => {
    if (await selectAssets(scope).executeTakeFirst()) return;
    await insertAssets(scope, context.today);
    await insertProjects(scope, context.today);
  });
}

export async function seedUsers(context: DemoContext, users: DemoUser[]): Promise<void> {
  await writeAsUser(context, context.admin, async (scope) => {
    for (const user of users) {
      if (!(await findUser(scope, user.id))) await insertUser(scope, user);
    }
  });

  await context.database
    .updateTable('accounts')
    .set({ password_hash: await hashPassword(DEMO_PASSWORD) })
    .where('email', 'like', '%@bergsmark.example')
    .where('password_hash', 'is', null)
    .execute();
}
