import { randomUUID } from 'node:crypto';
import { createWorkDay, getDate, type TestUser } from '../../../server/test/support/fixtures';
import { deviationBody } from '../../../server/test/support/reportDeviation';
import { createJpeg } from '../../../server/test/support/uploadAttachment';
import { importFiles } from '../../src/features/attachments/importFiles';
import type { UserSession } from '../../src/session/UserSession';
import { createPhone, type Phone, startHeadlessApp, startSessionManager } from '../support/phones';

interface App {
  phone: Phone;
  session: UserSession;
  operator: TestUser;
}

/** Without a socket, nothing syncs unless the test causes it. */
export async function startOperatorApp() {
  const workDay = await createWorkDay();
  const phone = createPhone();
  phone.network.setSocketsBlocked(true);
  return { ...workDay, ...(await startHeadlessApp(workDay.operator, phone)) };
}

/** Replaces `app.session` with the one that a new start of the app restores. */
export async function restartSession(app: App) {
  await app.session.stopSession();
  app.phone.network.removeInterceptors();
  app.session = (await startSessionManager(app.phone)).state.getState().session;
}

/** Picks a file without the screen, and returns the attachment's id. */
export async function pickFile({ phone, session }: App, content = createJpeg(), fileName = 'photo.jpg') {
  phone.filePicker.selectFile(fileName, content);
  const context = { ...phone, uploads: session.uploads, accepts: 'all' as const };
  const { attachments } = await importFiles(context, await phone.filePicker.pickImages(), 1);
  return attachments[0].id;
}

export async function queueDeviation({ session, operator }: App, photoIds: string[]) {
  const id = randomUUID();
  const now = new Date().toISOString();
  await session.outbox.saveRecord('deviations', {
    ...deviationBody,
    id,
    company_id: operator.company_id,
    reporter_id: operator.id,
    project_id: null,
    asset_id: null,
    lat: null,
    lon: null,
    photo_ids: photoIds,
    status: 'open',
    close_comment: null,
    status_changes: [],
    date: getDate(),
    created_at: now,
    updated_at: now,
  });
  return id;
}
