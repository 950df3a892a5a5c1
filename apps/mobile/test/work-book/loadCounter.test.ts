import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createWorkDay } from '../../../server/test/support/fixtures';
import { createWorkLine, fetchWorkLines } from '../../../server/test/support/siteFixtures';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

async function openWorkBook() {
  const workDay = await createWorkDay();
  const phone = await launchSignedIn(workDay.operator, `/projects/${workDay.project.id}?tab=work-book`);
  return { ...workDay, phone };
}

/** Taps without waiting in between, then waits for the counter to show `tapCount`. */
async function countLoads(tapCount: number) {
  const button = await screen.findByRole('button', { name: '+1 load' });
  for (let index = 0; index < tapCount; index++) fireEvent.press(button);
  await screen.findByLabelText(`Your loads today: ${tapCount}`);
}

test("counts every rapid tap on one line with the job's machine and no hours", async () => {
  const { operator, asset } = await openWorkBook();

  await countLoads(10);

  await waitFor(async () =>
    expect(await fetchWorkLines(operator)).toMatchObject([
      { quantity: 10, quantity_unit: 'loads', hours: 0, asset_id: asset.id },
    ]),
  );
});

test("adds loads counted offline to another driver's", async () => {
  const { foreman, project, phone } = await openWorkBook();
  await createWorkLine(foreman, project, { hours: 0, quantity: 4, quantity_unit: 'loads' });
  await screen.findByText('4 loads');
  act(() => phone.network.setOnline(false));

  await countLoads(3);
  act(() => phone.network.setOnline(true));

  await waitFor(async () =>
    expect((await fetchWorkLines(foreman)).map((line) => line.quantity).sort()).toEqual([3, 4]),
  );
  expect(screen.getByText('7 loads · 0 h')).toBeOnTheScreen();
});

test('undoes the last load', async () => {
  await openWorkBook();
  await countLoads(2);

  await pressButton('Undo last load');

  expect(await screen.findByText('1 load')).toBeOnTheScreen();
});

test('removes the line when its only load is undone', async () => {
  await openWorkBook();
  await countLoads(1);
  await screen.findByText('1 load');

  await pressButton('Undo last load');

  expect(await screen.findByText('Nothing in the last two weeks')).toBeOnTheScreen();
});

test('counts each material on its own line', async () => {
  await openWorkBook();
  await countLoads(2);

  await pressButton('Material of the loads');
  await enterText('Material', 'Clay');
  await pressButton('Done');
  await countLoads(1);

  expect(await screen.findByLabelText(/Clay, 1 load$/)).toBeOnTheScreen();
  expect(screen.getByText('2 loads')).toBeOnTheScreen();
});
