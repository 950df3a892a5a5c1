import { screen, waitFor } from '@testing-library/react-native';
import {
  createAsset,
  createCrew,
  createJob,
  createProject,
  getDate,
  publishPlan,
} from '../../../server/test/support/fixtures';
import { createWorkLine, fetchWorkLines } from '../../../server/test/support/siteFixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

async function publishJob(date: string) {
  const { admin, operator } = await createCrew();
  const [project, asset] = await Promise.all([createProject(admin), createAsset(admin)]);
  await createJob(admin, { date, project_id: project.id, user_id: operator.id, asset_id: asset.id });
  await publishPlan(admin, date);
  return { operator, project };
}

test('reports the forgotten hours of three days ago from My Day', async () => {
  const { operator } = await publishJob(getDate(-3));
  await launchSignedIn(operator);

  await pressButton(/^Hours missing, \w{3} \d+ \w{3} · Storängen sewer$/);
  await pressButton('Save');

  await waitFor(async () => expect(await fetchWorkLines(operator)).toMatchObject([{ date: getDate(-3), hours: 9 }]));
});

test("asks only for the hours of yesterday's job", async () => {
  await launchSignedIn((await publishJob(getDate(-1))).operator);

  await screen.findByText('Hours missing');
  expect(screen.getAllByText(/ missing$/)).toHaveLength(1);
});

test("does not ask for an earlier day's hours once they are reported", async () => {
  const { operator, project } = await publishJob(getDate(-3));
  await createWorkLine(operator, project, { date: getDate(-3) });

  await launchSignedIn(operator);

  await screen.findByText('No work planned today.');
  expect(screen.queryByText('Hours missing')).toBeNull();
});
