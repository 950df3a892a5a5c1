import { screen } from '@testing-library/react-native';
import { createWorkDay } from '../../../server/test/support/fixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

async function openWorkBook() {
  const { operator, project } = await createWorkDay();
  await launchSignedIn(operator, `/projects/${project.id}?tab=work-book`);
}

test("limits the text of a screen's footer to 130%", async () => {
  await openWorkBook();

  expect(await screen.findByText('+1 load')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

test('lets the text of a sheet that opens from a footer grow to 200%', async () => {
  await openWorkBook();

  await pressButton('Material of the loads');

  expect(await screen.findByText('Done')).toHaveProp('maxFontSizeMultiplier', 2);
});
