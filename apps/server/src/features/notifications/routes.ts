import { DeviceSchema } from '@groundworks/domain/notifications/schemas';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { saveDevice } from './devices';

export function registerNotificationRoutes(app: App, context: ServerContext): void {
  app.put(
    '/me/device',
    {
      schema: {
        summary: "Send the caller's pushes to this device until the session ends",
        body: DeviceSchema,
        response: { 200: DeviceSchema },
      },
    },
    async ({ actor, body }) => {
      await saveDevice(context.database, actor, body);
      return body;
    },
  );
}
