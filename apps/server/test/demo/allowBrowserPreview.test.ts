import { expect, onTestFinished, test } from 'vitest';
import { allowBrowserPreview } from '../../dev/allowBrowserPreview';
import { registerAttachmentRoutes } from '../../src/features/attachments/routes';
import { createApp } from '../../src/http/createApp';
import { server } from '../support/testServer';

test.each(['/uploads', '/auth/sign-in'])("allows the browser's preflight for POST %s", async (path) => {
  const app = await createApp(server.context);
  onTestFinished(() => app.close());
  registerAttachmentRoutes(app, server.context);
  allowBrowserPreview(app);
  const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  const headers = { 'access-control-request-method': 'POST' };
  const response = await fetch(`${serverUrl}${path}`, { method: 'OPTIONS', headers });

  expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([204, '*']);
});
