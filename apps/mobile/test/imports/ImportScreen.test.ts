import { screen } from '@testing-library/react-native';
import {
  createAsset,
  createCompanyAdmin,
  generateEmail,
  startUserSession,
} from '../../../server/test/support/fixtures';
import { pullChanges } from '../../../server/test/support/requests';
import { pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

const ASSET_IMPORT_PATH = '/administration/import?kind=assets';

/** Picks a CSV file as Swedish Excel saves it. */
async function chooseFile(phone, lines, buttonName = 'Choose a file') {
  phone.filePicker.selectFile('lista.csv', Buffer.from(lines.join('\r\n'), 'latin1'));
  await pressButton(buttonName);
}

test('takes an empty company from three spreadsheets to a published plan', async () => {
  const email = generateEmail();
  const phone = await launchSignedIn(await createCompanyAdmin());

  await pressButton('Add your people');
  await chooseFile(phone, [
    'Namn;E-post;Roll',
    `Åsa Öberg;${email};Maskinförare`,
    `Karin;${generateEmail()};Arbetsledare`,
  ]);
  await pressButton('Import 2 rows');
  await pressButton('Add your machines and vehicles');
  await chooseFile(phone, ['Namn;Typ;Regnr', 'Grävmaskin 22 t;Maskin;', 'Bil 4;Fordon;MLB 735']);
  await pressButton('Import 2 rows');
  await pressButton('Add your projects');
  await chooseFile(phone, ['Namn;Beställare;Arbetsledare', 'Norrby skolgård;Haninge kommun;Karin']);
  await pressButton('Import 1 row');

  await pressButton('Plan and publish the first day');
  await pressButton('Add job');
  await selectOption('Project', 'Norrby skolgård');
  await selectOption('Person', 'Åsa Öberg');
  await selectOption('Machine or vehicle', 'Grävmaskin 22 t');
  await pressButton('Save');
  await pressButton('Publish and notify 1 person');

  await screen.findByLabelText('Åsa Öberg, 07:00–16:00 · Grävmaskin 22 t, Published');
  const operator = await startUserSession(email);
  expect((await pullChanges(operator)).getRecords('jobs')).toMatchObject([{ user_id: operator.id, published: true }]);
});

test('previews which fields an import will update', async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { name: 'Bil 4' });
  const phone = await launchSignedIn(admin, ASSET_IMPORT_PATH);

  await chooseFile(phone, ['Namn;Typ;Regnr', 'Bil 4;Fordon;MLB 735']);

  expect(await screen.findByText('Will be updated (1)')).toBeOnTheScreen();
  expect(screen.getByText('Changes: Type, Registration')).toBeOnTheScreen();
});

test("names the row, the column and the reason in the admin's language", async () => {
  const phone = await launchSignedIn(await createCompanyAdmin({ language: 'sv' }), ASSET_IMPORT_PATH);

  await chooseFile(phone, ['Namn;Typ;Besiktning', 'Bil 4;Fordon;2027-05-06', 'Bil 5;Fordon;06/05/2027'], 'Välj en fil');

  expect(await screen.findByText('Rad 3 · Besiktning')).toBeOnTheScreen();
  expect(screen.getByText('”06/05/2027” kan betyda flera datum. Skriv det som ÅÅÅÅ-MM-DD.')).toBeOnTheScreen();
});

test('offers no import while a row has an error', async () => {
  const phone = await launchSignedIn(await createCompanyAdmin(), ASSET_IMPORT_PATH);

  await chooseFile(phone, ['Namn;Typ', 'Bil 4;Fordon', 'Släp 1;Släp']);

  await screen.findByText('To correct (1)');
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('promises no addition while a row has an error', async () => {
  const phone = await launchSignedIn(await createCompanyAdmin(), ASSET_IMPORT_PATH);

  await chooseFile(phone, ['Namn;Typ', 'Bil 4;Fordon', 'Släp 1;Släp']);

  await screen.findByText('To correct (1)');
  expect(screen.queryByText(/^Will be added/)).toBeNull();
});

test('shows a conflict that arose after the preview', async () => {
  const admin = await createCompanyAdmin();
  const phone = await launchSignedIn(admin, ASSET_IMPORT_PATH);
  await chooseFile(phone, ['Namn;Typ;Tracker', 'Bil 4;Fordon;TRK-1']);
  await screen.findByText('Will be added (1)');
  await createAsset(admin, { tracker_id: 'TRK-1' });

  await pressButton('Import 1 row');

  expect(await screen.findByText('Row 2 · Tracker')).toBeOnTheScreen();
  expect(phone.dialogs.toasts).toEqual([]);
});

test('says that an imported file has nothing new', async () => {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin);
  const phone = await launchSignedIn(admin, ASSET_IMPORT_PATH);

  await chooseFile(phone, ['Namn;Typ', `${asset.name};Maskin`]);

  expect(await screen.findByText('The file has nothing new.')).toBeOnTheScreen();
});

test.each([
  ['has no header', () => ['Bil 4;Fordon'], /^No row with column names was found/],
  ['is over 5 MB', () => ['x'.repeat(5 * 1024 * 1024 + 1)], /^The file is too large. The limit is 5 MB/],
])('explains why a file that %s is refused', async (_description, createLines, expectedText) => {
  const phone = await launchSignedIn(await createCompanyAdmin(), ASSET_IMPORT_PATH);

  await chooseFile(phone, createLines());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
