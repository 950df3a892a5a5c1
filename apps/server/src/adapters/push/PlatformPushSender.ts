import type { Device, PushData } from '@groundworks/domain/notifications/schemas';
import { deleteDevice, queryDevices, type DeviceRow } from '../../features/notifications/devices';
import type { PushSender } from '../../ports/PushSender';
import type { ServerContext } from '../../ServerContext';
import type { PushChannel, PushMessage } from './PushChannel';

// A character takes at most 6 bytes in JSON, so these lengths keep a payload under both services' 4,096 bytes.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 500;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** Delivers to every device on which the user is signed in, through its platform's channel. */
export class PlatformPushSender implements PushSender {
  constructor(
    private readonly context: Pick<ServerContext, 'database' | 'logger' | 'errorReporter'>,
    private readonly channels: Partial<Record<Device['platform'], PushChannel>>,
  ) {}

  async send(userId: string, heading: string, content: string, data: PushData): Promise<void> {
    const message = {
      title: truncateText(heading, MAX_TITLE_LENGTH),
      body: truncateText(content, MAX_BODY_LENGTH),
      data,
      groupId: Object.values(data).join(),
    };
    const devices = await queryDevices(this.context.database, userId);
    const results = await Promise.allSettled(devices.map((device) => this.deliverMessage(device, message)));

    const errors = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
    for (const error of errors) this.context.logger.warn({ err: error, userId }, 'push delivery failed');
    const isAccepted = results.some((result) => result.status === 'fulfilled' && result.value);
    if (errors.length > 0 && !isAccepted) throw errors[0];
  }

  async close(): Promise<void> {
    await Promise.all([this.channels.ios?.close?.(), this.channels.android?.close?.()]);
  }

  /** Returns true when the push service accepted the message. */
  private async deliverMessage({ push_id, platform, company_id }: DeviceRow, message: PushMessage): Promise<boolean> {
    const { database, logger, errorReporter } = this.context;
    const channel = this.channels[platform];
    if (!channel) {
      logger.warn({ platform }, 'push was dropped because its platform has no push settings');
      return false;
    }

    const result = await channel.deliverMessage(push_id, message);
    if (result.status === 'unregistered') await deleteDevice(database, push_id);
    if (result.status === 'refused') errorReporter.reportError(new Error(result.reason), { companyId: company_id });
    return result.status === 'accepted';
  }
}
