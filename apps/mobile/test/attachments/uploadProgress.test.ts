import { screen } from '@testing-library/react-native';
import { createCompanyAdmin } from '../../../server/test/support/fixtures';
import { createJpeg } from '../../../server/test/support/uploadAttachment';
import { CHUNK_BYTES } from '../../src/sync/files/sendUpload';
import { chooseFile } from '../support/attachmentInteractions';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test("shows on a photo's thumbnail how much of it is uploaded", async () => {
  const phone = await launchSignedIn(await createCompanyAdmin(), '/deviations/new');
  phone.network.interceptRequests(/^PATCH \/uploads/, (forwardRequest) => forwardRequest(), 1);
  phone.network.interceptRequests(/^PATCH \/uploads/, () => new Promise(() => undefined));

  await pressButton('Add photo');
  await chooseFile(phone, 'trench.jpg', createJpeg(2 * CHUNK_BYTES));

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1, Uploading 50%' })).toBeOnTheScreen();
});
