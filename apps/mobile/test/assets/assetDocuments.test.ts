import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { addAssetDocument } from '../../../server/test/support/addAssetDocument';
import { createWorkDay } from '../../../server/test/support/fixtures';
import { createPdf } from '../../../server/test/support/uploadAttachment';
import { chooseFile } from '../support/attachmentInteractions';
import { pressButton } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launchApp';

test('adds a document from files', async () => {
  const { foreman, asset } = await createWorkDay();
  const phone = await launchSignedIn(foreman, `/fleet/${asset.id}`);

  await pressButton('Add document');
  await chooseFile(phone, 'Lyfttabell.pdf', createPdf());

  expect(await screen.findByLabelText('Remove Lyfttabell.pdf')).toBeOnTheScreen();
});

test('removes a document after asking', async () => {
  const { foreman, asset } = await createWorkDay();
  await addAssetDocument(foreman, asset.id);
  const phone = await launchSignedIn(foreman, `/fleet/${asset.id}`);

  await pressButton('Remove Certificate.pdf');

  await screen.findByText(/^No documents yet/);
  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Remove Certificate.pdf?' }]);
});

test("opens a document of today's machine offline, although it was never opened online", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const content = createPdf();
  const { attachment } = await addAssetDocument(foreman, asset.id, content);
  const phone = await launchSignedIn(operator);
  await waitFor(() => expect(phone.fileStorage.listPaths()).toEqual([expect.stringContaining(`${attachment.id}.pdf`)]));
  phone.network.setOnline(false);
  restartApp(phone);

  await pressButton(`Show ${asset.name}`);
  await pressButton('Certificate.pdf');

  expect(readFileSync((await screen.findByTestId('pdf-view')).props.uri)).toEqual(content);
});
