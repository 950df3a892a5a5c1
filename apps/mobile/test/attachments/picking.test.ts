import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDirectConversation } from '../../../server/test/support/chatFixtures';
import { createCompanyAdmin } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { createPdf } from '../../../server/test/support/uploadAttachment';
import { chooseFile, chooseSource } from '../support/attachmentInteractions';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';

async function openPhotoSheet() {
  const phone = await launchSignedIn(await createCompanyAdmin(), '/deviations/new');
  await pressButton('Add photo');
  return phone;
}

async function openChatSheet() {
  layOutLists();
  const { sender, conversation } = await createDirectConversation();
  const phone = await launchSignedIn(sender, `/conversations/${conversation.id}`);
  await pressButton('Attach a photo or file');
  const fetchAttachments = async () =>
    (await fetchBody(sender, 'GET', `/conversations/${conversation.id}/messages`)).items.map(
      ({ attachment }) => attachment,
    );
  return { phone, fetchAttachments };
}

test('turns the torch on', async () => {
  await openPhotoSheet();
  await chooseSource('Take photo');

  await pressButton('Turn on torch');

  expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
});

test('keeps only the second photo after a retake', async () => {
  const phone = await openPhotoSheet();
  await chooseSource('Take photo');

  for (const name of ['Take picture', 'Retake', 'Take picture', 'Use photo']) await pressButton(name);
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  const { fileStorage, camera } = phone;
  const readFile = (path) => fileStorage.readHeader(fileStorage.findFileUri(path), Infinity);
  expect(await Promise.all(fileStorage.listPaths().map(readFile))).toEqual([camera.photos[1]]);
});

describe('when the camera fails', () => {
  const error = new Error('camera is disabled');

  /** Returns the reported errors. */
  async function failCamera() {
    const { errorReporter } = await openPhotoSheet();
    await chooseSource('Take photo');
    fireEvent(await screen.findByTestId('camera-view'), 'error', error);
    await screen.findByText(/camera isn't working/);
    return errorReporter.reportError.mock.calls.splice(0).flat();
  }

  test('reports the error', async () => {
    expect(await failCamera()).toEqual([error]);
  });

  test('removes the notice once the camera has restarted', async () => {
    await failCamera();

    fireEvent(screen.getByTestId('camera-view'), 'ready', { hasTorch: true });

    expect(screen.queryByText(/camera isn't working/)).toBeNull();
  });
});

test('attaches from files when camera access is denied', async () => {
  const phone = await openPhotoSheet();
  phone.camera.isPermitted = false;
  await pressButton('Take photo');
  await screen.findByText(/may not use the camera/);

  await chooseFile(phone, 'trench.jpg');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('opens the gallery before the sheet is dismissed on Android, and not on iOS', async () => {
  const phone = await openPhotoSheet();
  const pickImages = jest.spyOn(phone.filePicker, 'pickImages');

  await pressButton('Choose from gallery');
  await screen.findByRole('button', { name: 'Add photo', disabled: false });

  expect(pickImages).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('marks a photo that waits for coverage', async () => {
  const phone = await openPhotoSheet();
  phone.network.setOnline(false);

  await chooseFile(phone, 'trench.jpg');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1, Waiting to upload' })).toBeOnTheScreen();
});

test('takes ten of eleven photos, and names the one left out', async () => {
  const phone = await openPhotoSheet();
  for (let number = 1; number <= 11; number++) phone.filePicker.selectFile(`${number}.jpg`);

  await chooseSource('Choose from gallery');

  await screen.findByRole('button', { name: 'Photo 10 of 10' });
  expect(phone.dialogs.confirmations).toMatchObject([{ message: expect.stringContaining('no room for 11.jpg') }]);
});

test('keeps the other photos when one is damaged', async () => {
  const phone = await openPhotoSheet();
  phone.dialogs.isConfirmed = false;
  phone.imageConverter.convertImage.mockRejectedValueOnce(new Error('decoding failed'));
  phone.filePicker.selectFile('damaged.jpg');
  phone.filePicker.selectFile('whole.jpg');

  await chooseSource('Choose from gallery');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test("can't submit the form until a photo is converted", async () => {
  const phone = await openPhotoSheet();
  let finishConversion;
  phone.imageConverter.convertImage.mockImplementation(
    (uri) => new Promise((resolve) => (finishConversion = () => resolve(uri))),
  );

  await chooseFile(phone, 'trench.jpg');

  const sendButton = await screen.findByRole('button', { name: 'Send deviation', disabled: true });
  finishConversion();
  await waitFor(() => expect(sendButton).toBeEnabled());
});

test.each([
  ['drawing.pdf', 'drawing.pdf is too large. The limit is 25 MB.', createPdf(25 * 1024 * 1024 + 1)],
  ['page.pdf', 'page.pdf is the wrong type of file. You can attach photos, PDF, DWG and DXF.', '<html>'],
  ['logo.svg', 'logo.svg is the wrong type of file. You can attach photos, PDF, DWG and DXF.', '<svg/>'],
])('refuses %s before queuing it', async (fileName, expectedMessage, content) => {
  const { phone } = await openChatSheet();

  await chooseFile(phone, fileName, content);

  await waitFor(() => expect(phone.dialogs.confirmations).toMatchObject([{ message: expectedMessage }]));
  expect(phone.fileStorage.listPaths()).toEqual([]);
});

test.each([
  ['Schakt å/ä 🚧 "rev C".dwg', 'AC1032', { file_name: 'Schakt å/ä 🚧 "rev C".dwg', mime: 'image/vnd.dwg' }],
  ['IMG_0042.heic', undefined, { file_name: 'IMG_0042.jpg', mime: 'image/jpeg' }],
])('sends %s with the right name and type', async (fileName, content, expectedAttachment) => {
  const { phone, fetchAttachments } = await openChatSheet();

  await chooseFile(phone, fileName, content);
  await pressButton('Send');

  await waitFor(async () => expect(await fetchAttachments()).toMatchObject([expectedAttachment]));
});

test.each([
  ['trench.jpg', 'trench.jpg', 'image/jpeg', '\xFF\xD8\xFF'],
  ['trench.heic', 'trench.jpg', 'image/jpeg', '\0\0\0\x18ftypheic'],
  ['drawing.png', 'drawing.webp', 'image/webp', '\x89PNG'],
  ['misnamed-png.jpg', 'misnamed-png.webp', 'image/webp', '\x89PNG'],
])('converts %s to %s', async (fileName, expectedFileName, expectedMime, signature) => {
  const { phone } = await openChatSheet();
  phone.network.setOnline(false);

  await chooseFile(phone, fileName, Buffer.from(signature, 'latin1'));
  await pressButton('Send');

  await screen.findByRole('button', { name: `Photo ${expectedFileName}, Waiting to upload` });
  expect(phone.imageConverter.convertImage).toHaveBeenCalledWith(expect.any(String), expectedMime, 2048);
});
