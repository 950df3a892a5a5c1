import { screen, waitFor } from '@testing-library/react-native';
import { createCrew } from '../../../server/test/support/fixtures';
import { reportDeviation } from '../../../server/test/support/reportDeviation';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test("opens the only open deviation straight from the foreman's My Day", async () => {
  const { foreman, operator } = await createCrew();
  const deviation = await reportDeviation(operator);
  await launchSignedIn(foreman);

  await pressButton('Deviations to review (1)');

  await waitFor(() => expect(screen).toHavePathname(`/deviations/${deviation.id}`));
});
