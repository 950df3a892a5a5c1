import { screen, waitFor } from '@testing-library/react-native';
import { createWorkDay } from '../../../server/test/support/fixtures';
import { fetchDeviations } from '../../../server/test/support/reportDeviation';
import { downloadAttachment } from '../../../server/test/support/uploadAttachment';
import { takePhoto } from '../support/attachmentInteractions';
import { fillInDeviation } from '../support/checkInteractions';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test('a deviation reported in airplane mode is pending, then syncs once with both photos', async () => {
  const { foreman, operator } = await createWorkDay();
  const phone = await launchSignedIn(operator, '/deviations');
  phone.network.setOnline(false);

  await pressButton('Report deviation');
  await fillInDeviation('Unmarked cable in the trench');
  for (const photoLabel of [/^Photo 1 of 1/, /^Photo 2 of 2/]) {
    await pressButton('Add photo');
    await takePhoto();
    await screen.findByLabelText(photoLabel);
  }
  await pressButton('Send deviation');

  expect(await screen.findByText('Unmarked cable in the trench')).toBeOnTheScreen();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await fetchDeviations(foreman)).toHaveLength(0);

  phone.network.setOnline(true);

  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  const deviations = await fetchDeviations(foreman);
  expect(deviations).toHaveLength(1);
  const photos = await Promise.all(deviations[0].photo_ids.map((id) => downloadAttachment(foreman, id)));
  expect(photos.map((photo) => photo.content)).toEqual(phone.camera.photos);
});
