import { screen } from '@testing-library/react-native';
import { createAsset, createCrew, createJob, createProject, publishPlan } from '../../../server/test/support/fixtures';
import { createDiaryEntry, createWorkLine } from '../../../server/test/support/siteFixtures';
import { submitCheck } from '../../../server/test/support/submitCheck';
import { launchSignedIn } from '../support/launchApp';

/** The job is a foreman's, because only a foreman's phone holds colleagues' checks. */
async function createForemanJob() {
  const { admin, foreman, operator } = await createCrew();
  const [project, asset] = await Promise.all([createProject(admin), createAsset(admin)]);
  await createJob(foreman, { project_id: project.id, user_id: foreman.id, asset_id: asset.id });
  await publishPlan(foreman);
  return { foreman, colleague: operator, project, asset };
}

test('keeps "Pre-start check missing" after a colleague has checked the same machine', async () => {
  const { foreman, colleague, asset } = await createForemanJob();
  await submitCheck(colleague, asset.id);

  await launchSignedIn(foreman);

  expect(await screen.findByText('Pre-start check missing')).toBeOnTheScreen();
});

test('keeps "Hours missing" after a colleague has reported hours', async () => {
  const { foreman, colleague, project } = await createForemanJob();
  await createWorkLine(colleague, project);

  await launchSignedIn(foreman);

  expect(await screen.findByText('Hours missing')).toBeOnTheScreen();
});

test('clears "Diary entry missing" after a colleague has written the entry', async () => {
  const { foreman, colleague, project } = await createForemanJob();
  await createDiaryEntry(colleague, project);

  await launchSignedIn(foreman);

  await screen.findByText('Hours missing');
  expect(screen.queryByText('Diary entry missing')).toBeNull();
});
