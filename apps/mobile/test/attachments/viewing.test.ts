import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, Modal } from 'react-native';
import { createAsset, createCompanyAdmin } from '../../../server/test/support/fixtures';
import { reportDeviation } from '../../../server/test/support/reportDeviation';
import { fetchBody } from '../../../server/test/support/requests';
import {
  createJpeg,
  createPdf,
  createTransparentWebp,
  uploadAttachment,
} from '../../../server/test/support/uploadAttachment';
import { chooseFile } from '../support/attachmentInteractions';
import { pressButton } from '../support/interactions';
import { launchSignedIn, navigateTo } from '../support/launchApp';

// The Expo preset's stub of the image loader still takes callbacks, and React Native now expects a promise.
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(8, 6));

/** Signs in on My Day, and returns the route of a deviation with these photos. */
async function launchWithPhotos(photos = [createJpeg()]) {
  const admin = await createCompanyAdmin();
  const photoIds = await Promise.all(photos.map((content) => uploadAttachment(admin, { content })));
  const { id } = await reportDeviation(admin, { photo_ids: photoIds });
  return { phone: await launchSignedIn(admin), href: `/deviations/${id}` };
}

async function openDocument(fileName: string, content: Buffer) {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin);
  const id = await uploadAttachment(admin, { content, fileName });
  await fetchBody(admin, 'PUT', `/asset-documents/${id}`, { asset_id: asset.id, attachment_id: id });
  const phone = await launchSignedIn(admin, `/fleet/${asset.id}`);
  await pressButton(`${fileName}, 1 kB`);
  return phone;
}

test('loads a thumbnail, and not the original, when coverage returns', async () => {
  const { phone, href } = await launchWithPhotos();
  phone.network.setOnline(false);
  navigateTo(href);
  await waitFor(() => expect(phone.network.countRequests(/thumbnail$/)).toBeGreaterThan(0));
  await screen.findAllByText(/^Offline/);

  phone.network.setOnline(true);

  await waitFor(() => expect(phone.fileStorage.listPaths()).toEqual([expect.stringContaining('.thumbnail.jpg')]));
});

test('shares the photo that the viewer shows', async () => {
  const photos = [createJpeg(), createJpeg()];
  const { phone, href } = await launchWithPhotos(photos);
  navigateTo(href);

  for (const name of ['Photo 1 of 2', 'Next photo', 'Share or open in another app']) await pressButton(name);

  await waitFor(() => expect(phone.fileSharer.sharedFiles.map(({ content }) => content)).toEqual([photos[1]]));
});

test.each([
  ['image/jpeg', /^IMG_\w+\.jpg$/, createJpeg()],
  ['image/webp', /^IMG_\w+\.webp$/, createTransparentWebp()],
])("shares a record's %s with that type and its extension", async (mime, fileNamePattern, content) => {
  const { phone, href } = await launchWithPhotos([content]);
  navigateTo(href);

  for (const name of ['Photo 1 of 1', 'Share or open in another app']) await pressButton(name);

  const expectedFile = { mime, fileName: expect.stringMatching(fileNamePattern) };
  await waitFor(() => expect(phone.fileSharer.sharedFiles).toMatchObject([expectedFile]));
});

test('says that a photo which was never opened needs coverage', async () => {
  const { phone, href } = await launchWithPhotos();
  phone.network.setOnline(false);
  navigateTo(href);

  await pressButton('Photo 1 of 1');

  expect(await screen.findByText(/^No contact with the server/)).toBeOnTheScreen();
});

test('shows a PDF in the app', async () => {
  const content = createPdf();

  await openDocument('Certificate.pdf', content);

  expect(readFileSync((await screen.findByTestId('pdf-view')).props.uri)).toEqual(content);
});

test('has no touch responder between the modal and the PDF, which would stop its scrolling on Android', async () => {
  await openDocument('Certificate.pdf', createPdf());

  let responder = await screen.findByTestId('pdf-view');
  while (responder.type !== Modal && !responder.props.onStartShouldSetResponder) responder = responder.parent;

  expect(responder.type).toBe(Modal);
});

test("suggests another app for a PDF that can't be shown", async () => {
  await openDocument('Certificate.pdf', createPdf());

  fireEvent(await screen.findByTestId('pdf-view'), 'error');

  expect(await screen.findByText('Try opening it in another app.')).toBeOnTheScreen();
});

test('hands a drawing to another app under its own name', async () => {
  const content = Buffer.from('AC1032');

  const phone = await openDocument('VA-plan åäö 50%.dwg', content);

  await waitFor(() => {
    expect(phone.fileSharer.sharedFiles).toEqual([{ fileName: 'VA-plan åäö 50%.dwg', mime: 'image/vnd.dwg', content }]);
  });
});

test('deletes the file of a document that was added and removed on this phone', async () => {
  const admin = await createCompanyAdmin();
  const phone = await launchSignedIn(admin, `/fleet/${(await createAsset(admin)).id}`);
  await pressButton('Add document');
  await chooseFile(phone, 'Certificate.pdf', createPdf());
  await waitFor(() => expect(phone.dialogs.toasts).toHaveLength(1));

  await pressButton('Remove Certificate.pdf');

  await waitFor(() => expect(phone.fileStorage.listPaths()).toEqual([]));
});
