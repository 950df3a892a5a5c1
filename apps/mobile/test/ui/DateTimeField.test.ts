import { screen } from '@testing-library/react-native';
import { createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test('opens the picker on the nearest allowed date when the value is out of range', async () => {
  const { operator, project } = await createWorkDay();
  const phone = await launchSignedIn(operator, `/diary-entries/new?projectId=${project.id}&date=${getDate(5)}`);

  await pressButton('Date');

  const { value, maximumDate } = screen.UNSAFE_getByType(phone.DateTimePicker).props;
  expect(value).toBe(maximumDate);
});
