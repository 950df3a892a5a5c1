import type { PushData } from '@groundworks/domain/notifications/schemas';
import type { PushSender } from '../src/ports/PushSender';

export interface Push {
  userId: string;
  heading: string;
  content: string;
  data: PushData;
}

export class FakePushSender implements PushSender {
  /** A push to one of these users fails with that user's error. */
  readonly errorsByUserId = new Map<string, Error>();
  private readonly pushes: Push[] = [];

  constructor(private readonly onPush?: (push: Push) => void) {}

  send(userId: string, heading: string, content: string, data: PushData): Promise<void> {
    const error = this.errorsByUserId.get(userId);
    if (error) return Promise.reject(error);

    const push = { userId, heading, content, data };
    this.pushes.push(push);
    this.onPush?.(push);
    return Promise.resolve();
  }

  getPushes(userId: string): Push[] {
    return this.pushes.filter((push) => push.userId === userId);
  }
}
