import { expect, test } from 'vitest';
import { createCompanyAdmin, createCrew, createJob, createProject } from '../support/fixtures';
import { createRefusal, pullChanges, sendRequest } from '../support/requests';

function putProject(caller, project, changes) {
  return sendRequest(caller, 'PUT', `/projects/${project.id}`, { ...project, ...changes });
}

test('delivers every field of a project to an operator', async () => {
  const { admin, foreman, operator } = await createCrew();
  const fields = {
    name: 'Norrby school yard',
    customer_name: 'Norrby Schools',
    customer_email: 'bygg@norrby.example',
    site_address: 'Skolvägen 3',
    lat: 59.1936,
    lon: 18.1547,
    radius_m: 150,
    foreman_id: foreman.id,
    utility_locate_reference: 'LK-48213',
    utility_locate_expiry_date: '2027-05-12',
  };

  await createProject(admin, fields);

  expect((await pullChanges(operator)).getRecords('projects')).toMatchObject([fields]);
});

test('creates an active project with a radius of 200 m by default', async () => {
  expect(await createProject(await createCompanyAdmin())).toMatchObject({ status: 'active', radius_m: 200, lat: null });
});

test.each([{ name: ' ' }, { customer_email: 'bygg' }, { lat: 59 }, { lat: 91, lon: 18 }, { radius_m: 5 }])(
  'refuses a project with %j',
  async (changes) => {
    const admin = await createCompanyAdmin();

    expect(await putProject(admin, await createProject(admin), changes)).toMatchObject(
      createRefusal(400, 'invalid_request'),
    );
  },
);

test('takes new jobs again after reopening', async () => {
  const admin = await createCompanyAdmin();
  const project = await createProject(admin, { status: 'closed' });

  await putProject(admin, project, { status: 'active' });

  expect(await createJob(admin, { project_id: project.id, user_id: admin.id })).toMatchObject({
    project_id: project.id,
  });
});
