import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { createWorkDay } from '../../../server/test/support/fixtures';
import { fillInFailedCheck } from '../support/checkInteractions';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test('a check with a "Not OK" item clears its to-do and opens a prefilled deviation draft', async () => {
  const { operator, project, asset } = await createWorkDay();
  await launchSignedIn(operator);
  await pressButton(/^Pre-start check missing/);

  await fillInFailedCheck();
  await pressButton('Submit check');

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue(
    'Hydraulic hoses and leaks: Drip at the boom',
  );
  expect(screen.getByLabelText('Project')).toHaveTextContent(project.name);
  expect(screen.getByLabelText('Machine or vehicle')).toHaveTextContent(asset.name);

  act(() => router.back());

  expect(await screen.findByText('Deviation not sent')).toBeOnTheScreen();
  expect(screen.queryByText('Pre-start check missing')).toBeNull();
});
