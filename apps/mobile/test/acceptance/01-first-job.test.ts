import { screen } from '@testing-library/react-native';
import { createCompanyAdmin, generateEmail, getDate, startUserSession } from '../../../server/test/support/fixtures';
import { enterText, pickDateTime, pressButton, selectOption, submitSignIn } from '../support/interactions';
import { launchSignedIn, navigateTo, restartApp } from '../support/launchApp';
import { createPhone } from '../support/phones';

test("an admin of a new company plans a job, and the operator's My Day shows it with its missing check", async () => {
  const email = generateEmail();
  await launchSignedIn(await createCompanyAdmin(), '/administration/users');
  await pressButton('Invite person');
  await enterText('Name', 'Erik Lindqvist');
  await enterText('E-mail', email);
  await pressButton('Send invitation');
  await screen.findByLabelText('Erik Lindqvist, Operator, Invited');

  navigateTo('/administration/projects');
  await pressButton('Add project');
  await enterText('Name', 'Storängen sewer');
  await enterText('Site address', 'Ängsvägen 14, Huddinge');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Storängen sewer' });

  navigateTo('/administration/assets');
  await pressButton('Add machine or vehicle');
  await enterText('Name', 'Excavator 22 t');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Excavator 22 t' });

  navigateTo('/plan');
  await pickDateTime('Choose a date', getDate());
  await pressButton('Add job');
  await selectOption('Project', 'Storängen sewer');
  await selectOption('Person', 'Erik Lindqvist');
  await selectOption('Machine or vehicle', 'Excavator 22 t');
  await pressButton('Save');
  await pressButton('Publish and notify 1 person');
  await screen.findByText('Published');

  restartApp(createPhone());
  await submitSignIn(await startUserSession(email));

  expect(await screen.findByText('Ängsvägen 14, Huddinge')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Pre-start check missing, Excavator 22 t')).toBeOnTheScreen();
});
