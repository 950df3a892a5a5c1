import { createAsset, createCrew, createProject, createUser } from '../../../server/test/support/fixtures';
import { fetchBody, pullChanges } from '../../../server/test/support/requests';
import { FaultInjector } from './FaultInjector';
import { Random } from './Random';
import { SimulatedApp } from './SimulatedApp';
import { WriteModel } from './WriteModel';

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

/** What an operation acts on. `app` is the acting user's phone. */
export type Step = Simulation & { app: SimulatedApp; random: Random };

/** Creates a company with three phones. The admin has none, and never leaves the group or the project's chat. */
export async function startSimulation(seed: string, sendToServer: typeof fetch) {
  const { admin, foreman, operator } = await createCrew();
  const secondOperator = await createUser(admin, { name: 'Maja Operator' });
  const users = [operator, secondOperator, foreman];

  const project = await createProject(admin, { foreman_id: admin.id });
  const [projectConversation] = (await pullChanges(admin)).getRecords('conversations');
  const group = await fetchBody(admin, 'POST', '/conversations', { name: 'Crew', user_ids: users.map(({ id }) => id) });
  await fetchBody(operator, 'POST', '/conversations', { user_ids: [foreman.id] });
  await fetchBody(operator, 'POST', '/conversations', { user_ids: [secondOperator.id] });
  const vehicle = await createAsset(admin, { kind: 'vehicle', name: 'Van 4' });

  const apps = users.map((user) => new SimulatedApp(user));
  for (const app of apps) {
    await app.startApp();
    app.faultInjector = new FaultInjector(app.phone.network, new Random(`${seed}:${app.user.name}`), sendToServer);
  }

  return {
    admin,
    adminCursor: (await pullChanges(admin)).cursor,
    apps,
    group,
    jobIdsByUserId: new Map<string, string>(),
    model: new WriteModel(),
    project,
    projectConversation,
    vehicle,
    verifiedPhotoIds: new Set<string>(),
  };
}
