import { screen, waitFor } from '@testing-library/react-native';
import { createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { createWorkLine, fetchWorkLines } from '../../../server/test/support/siteFixtures';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test("prefills a crew member's hours and machine for a foreman", async () => {
  const { foreman, operator, project, asset } = await createWorkDay();
  await launchSignedIn(foreman, `/work-lines/new?projectId=${project.id}`);

  await selectOption('Person', operator.name);
  await pressButton('Save');

  await waitFor(async () =>
    expect(await fetchWorkLines(foreman)).toMatchObject([{ user_id: operator.id, asset_id: asset.id, hours: 9 }]),
  );
});

test('adds a suggested material with its earlier unit and no hours', async () => {
  const { operator, project } = await createWorkDay();
  await createWorkLine(operator, project, { date: getDate(-1), material: 'Gravel', quantity: 3, quantity_unit: 'm3' });
  await launchSignedIn(operator, `/projects/${project.id}?tab=work-book`);

  await pressButton('Add material');
  await enterText('Quantity', '1 250,5');
  await pressButton('Gravel');
  await pressButton('Save');

  expect(await screen.findByLabelText('Erik Operator, Gravel, 1 250.5 m³')).toBeOnTheScreen();
});

test('refuses a line with neither hours nor material', async () => {
  const { foreman, project } = await createWorkDay();
  await launchSignedIn(foreman, `/work-lines/new?projectId=${project.id}`);

  await pressButton('Save');

  expect(await screen.findByText('Enter hours or a material.')).toBeOnTheScreen();
});

test("keeps the rest of an operator's line when a foreman corrects its hours", async () => {
  const { foreman, operator, project } = await createWorkDay();
  const line = await createWorkLine(operator, project, { material: 'Gravel', quantity: 1.125, quantity_unit: 't' });
  await launchSignedIn(foreman, `/work-lines/${line.id}`);

  await enterText('Hours', '7,5');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await fetchWorkLines(foreman)).toEqual([{ ...line, hours: 7.5, updated_at: expect.any(String) }]),
  );
});

test("lists the user's own line before the colleagues'", async () => {
  const { foreman, operator, project, job } = await createWorkDay();
  await createWorkLine(operator, project, { date: job.date });
  await createWorkLine(foreman, project, { date: job.date });

  await launchSignedIn(foreman, `/projects/${project.id}?tab=work-book`);

  const titles = await screen.findAllByText(new RegExp(`^(${foreman.name}|${operator.name})$`));
  expect(titles.map((title) => title.props.children)).toEqual([foreman.name, operator.name]);
});

test('loads days before the local window on request', async () => {
  const { operator, project } = await createWorkDay();
  await createWorkLine(operator, project, { date: getDate(-90), material: 'Gravel' });
  await launchSignedIn(operator, `/projects/${project.id}?tab=work-book`);

  await pressButton('Show older');

  expect(await screen.findByText('Gravel')).toBeOnTheScreen();
});

test('holds back the day in which a page of history ends', async () => {
  const { operator, project } = await createWorkDay();
  const items = [
    await createWorkLine(operator, project, { date: getDate(-30), material: 'Complete day' }),
    await createWorkLine(operator, project, { date: getDate(-31), material: 'Partial day' }),
  ];
  const phone = await launchSignedIn(operator, `/projects/${project.id}?tab=work-book`);
  phone.network.interceptRequests(/^GET \/work-lines/, async () => Response.json({ items, next_cursor: 'next' }));

  await pressButton('Show older');

  await screen.findByText('Complete day');
  expect(screen.queryByText('Partial day')).toBeNull();
});

test("exports the company's work book to the share sheet", async () => {
  const { foreman } = await createWorkDay();
  const phone = await launchSignedIn(foreman, '/projects');

  await pressButton('Export work book');
  await pressButton('Export to Excel');

  await waitFor(() =>
    expect(phone.fileSharer.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(/^Work-book-Test-Schakt-AB-.*\.xlsx$/) },
    ]),
  );
});
