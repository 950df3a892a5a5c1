import { screen } from '@testing-library/react-native';
import { createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { callControlRoute } from '../../../server/test/support/requests';
import { createDiaryEntry, createWorkLine } from '../../../server/test/support/siteFixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test('a report for the last 7 days becomes sent, and its PDF contains the entries', async () => {
  const { foreman, operator, project } = await createWorkDay();
  await createDiaryEntry(operator, project, { date: getDate(-5), text: 'Hit rock at section 120.' });
  await createWorkLine(operator, project, { material: 'Gravel', quantity: 12.5, quantity_unit: 't' });
  await launchSignedIn(foreman);

  await pressButton('Projects', 'tab');
  await pressButton(project.name);
  await pressButton('Send report');
  await pressButton('Last 7 days', 'radio');
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');
  await pressButton('Send report');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await callControlRoute('/mailed-pdf-texts', { recipient: project.customer_email })).toEqual([
    expect.stringMatching(/Hit rock at section 120\..*Erik Operator Gravel 12\.5 t 8/),
  ]);
});
