import { randomUUID } from 'node:crypto';
import { truncateSync, utimesSync } from 'node:fs';
import { parse } from 'node:path';
import { DAY_MS } from '@groundworks/domain/common/dates';
import { waitFor } from '@testing-library/react-native';
import { addAssetDocument } from '../../../server/test/support/addAssetDocument';
import { fetchBody } from '../../../server/test/support/requests';
import { createPdf, uploadAttachment } from '../../../server/test/support/uploadAttachment';
import { describePhoto } from '../../src/sync/files/LocalFiles';
import { pickFile, startOperatorApp } from './queueAttachments';

async function waitForStoredAttachments({ phone }, expectedIds: string[]) {
  await waitFor(() => {
    const storedIds = phone.fileStorage.listPaths().map((path) => parse(path).name);
    expect(storedIds.sort()).toEqual(expectedIds.sort());
  });
}

async function downloadPhoto({ session, operator }) {
  const photo = describePhoto(await uploadAttachment(operator));
  await session.files.fetchOriginal(photo);
  return photo;
}

async function downloadDocument({ session, foreman, asset }) {
  const document = await addAssetDocument(foreman, asset.id);
  await session.sync.runner.requestPull();
  await session.files.fetchOriginal(document.attachment);
  return document;
}

describe('when a record is deleted from the phone', () => {
  /** Returns a message in a new group, whose file the operator has opened. */
  async function downloadChatFile({ session, admin, foreman, operator }, content?: Buffer) {
    const group = await fetchBody(foreman, 'POST', '/conversations', {
      name: 'Crew',
      user_ids: [admin.id, operator.id],
    });
    const body = { conversation_id: group.id, attachment_id: await uploadAttachment(foreman, { content }) };
    const message = await fetchBody(foreman, 'PUT', `/messages/${randomUUID()}`, body);
    await session.sync.runner.requestPull();
    await session.files.fetchOriginal(message.attachment);
    return message;
  }

  async function leaveConversation({ session, operator }, conversationId: string) {
    await fetchBody(operator, 'DELETE', `/conversations/${conversationId}/membership`);
    await session.sync.runner.requestPull();
  }

  test("deletes the photo and thumbnail of a chat that the user has left, and keeps another chat's file", async () => {
    const app = await startOperatorApp();
    const keptMessage = await downloadChatFile(app, createPdf());
    const lostMessage = await downloadChatFile(app);
    await app.session.files.fetchThumbnail(lostMessage.attachment_id);

    await leaveConversation(app, lostMessage.conversation_id);

    await waitForStoredAttachments(app, [keptMessage.attachment_id]);
  });

  test('deletes a document that a foreman has removed', async () => {
    const app = await startOperatorApp();
    const document = await downloadDocument(app);

    await fetchBody(app.foreman, 'DELETE', `/asset-documents/${document.id}`);
    await app.session.sync.runner.requestPull();

    await waitForStoredAttachments(app, []);
  });

  test('keeps a photo that a draft also names', async () => {
    const app = await startOperatorApp();
    const messages = [await downloadChatFile(app), await downloadChatFile(app)];
    app.session.drafts.saveDraft('form', { photo_ids: [messages[0].attachment_id] });

    for (const message of messages) await leaveConversation(app, message.conversation_id);

    await waitForStoredAttachments(app, [messages[0].attachment_id]);
  });
});

describe('when the app leaves the foreground with over 500 MB of files', () => {
  /** The file becomes sparse, so it takes no space on the disk. */
  function setSizeAndAge({ session }, file, megabytes: number, ageDays: number) {
    const uri = session.files.findOriginal(file);
    const modifiedAtSeconds = (Date.now() - ageDays * DAY_MS) / 1000;
    truncateSync(uri, megabytes * 1024 * 1024);
    utimesSync(uri, modifiedAtSeconds, modifiedAtSeconds);
  }

  test('evicts the oldest until 400 MB remain', async () => {
    const app = await startOperatorApp();
    const photoIds = [];
    for (const ageDays of [4, 1, 3, 2]) {
      const photo = await downloadPhoto(app);
      setSizeAndAge(app, photo, 150, ageDays);
      photoIds.push(photo.id);
    }

    app.phone.appLifecycle.setForeground(false);

    await waitForStoredAttachments(app, [photoIds[1], photoIds[3]]);
  });

  test("evicts a machine's document after newer files", async () => {
    const app = await startOperatorApp();
    const { attachment } = await downloadDocument(app);
    setSizeAndAge(app, attachment, 300, 2);
    setSizeAndAge(app, await downloadPhoto(app), 300, 1);

    app.phone.appLifecycle.setForeground(false);

    await waitForStoredAttachments(app, [attachment.id]);
  });

  test('keeps an unsent file, even one that exceeds the limit alone', async () => {
    const app = await startOperatorApp();
    await downloadPhoto(app);
    app.phone.network.setOnline(false);
    const unsentId = await pickFile(app);
    setSizeAndAge(app, describePhoto(unsentId), 600, 1);

    app.phone.appLifecycle.setForeground(false);

    await waitForStoredAttachments(app, [unsentId]);
  });
});
