import { screen } from '@testing-library/react-native';
import { createCompanyAdmin } from '../../../server/test/support/fixtures';
import { pullChanges } from '../../../server/test/support/requests';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

async function openChecklist(buttonName: string) {
  const admin = await createCompanyAdmin();
  await launchSignedIn(admin, '/administration/checklists');
  await pressButton(buttonName);
  return admin;
}

/** Waits until the list is back on screen. */
async function fetchSavedTemplate(admin, name: string) {
  await screen.findByText(/Default for machines/);
  return (await pullChanges(admin)).getRecords('checklist_templates').find((template) => template.name === name);
}

test('creates a checklist with an item in both languages', async () => {
  const admin = await openChecklist('New checklist');
  await enterText('Name', 'Roller');
  await pressButton('Add item');
  await enterText('In English', 'Drum');
  await enterText('In Swedish', 'Vals');

  await pressButton('Save');

  expect((await fetchSavedTemplate(admin, 'Roller')).items).toMatchObject([{ label: { en: 'Drum', sv: 'Vals' } }]);
});

test('reopens an item that lacks its Swedish wording', async () => {
  await openChecklist('Excavator');
  await pressButton('Add item');
  await enterText('In English', 'Tiltrotator');
  await pressButton('Done');

  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('moves an item up', async () => {
  const admin = await openChecklist('Excavator');
  await pressButton('2. Hydraulic hoses and leaks');

  await pressButton('Move up');
  await pressButton('Save');

  const { items } = await fetchSavedTemplate(admin, 'Excavator');
  expect(items.slice(0, 3)).toMatchObject([{ id: 'hydraulics' }, { id: 'fluids' }, { id: 'quick_coupler' }]);
});

test('leaves out a removed item from a copy', async () => {
  const admin = await openChecklist('Excavator');
  await pressButton('Make a copy');
  await screen.findByText('Checklist for');
  await enterText('Name', 'Electric excavator');

  await pressButton('1. Engine oil and coolant');
  await pressButton('Remove');
  await screen.findByText('1. Hydraulic hoses and leaks');
  await pressButton('Save');

  const copy = await fetchSavedTemplate(admin, 'Electric excavator');
  expect(copy.items).toEqual((await fetchSavedTemplate(admin, 'Excavator')).items.slice(1));
});

test('deletes a checklist that no asset uses', async () => {
  const admin = await openChecklist('Wheel loader');

  await pressButton('Delete checklist');

  expect(await fetchSavedTemplate(admin, 'Wheel loader')).toBeUndefined();
});
