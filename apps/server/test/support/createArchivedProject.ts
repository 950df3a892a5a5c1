import { createCrew, createJob, createProject, getDate, publishPlan } from './fixtures';
import { fetchBody, pullChanges } from './requests';

/** Creates a crew whose foreman and operator are in the chat of a project that was closed `ageDays` days ago. */
export async function createArchivedProject(ageDays = 40) {
  const crew = await createCrew();
  const { admin, foreman, operator } = crew;
  const date = getDate(-ageDays);
  const activeProject = await createProject(admin, { foreman_id: foreman.id, updated_at: `${date}T12:00:00Z` });
  const job = await createJob(foreman, { project_id: activeProject.id, user_id: operator.id, date });
  await publishPlan(foreman, date);
  const [conversation] = (await pullChanges(operator)).getRecords('conversations');
  const project = await fetchBody(admin, 'PUT', `/projects/${activeProject.id}`, {
    ...activeProject,
    status: 'closed',
  });
  return { ...crew, project, job, conversation };
}
