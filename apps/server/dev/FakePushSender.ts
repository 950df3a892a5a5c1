import type { PushData, PushSender } from '../src/ports/PushSender';

export interface Push {
  userId: string;
  heading: string;
  content: string;
  data: PushData;
}

export class FakePushSender implements PushSender {
  private readonly pushes: Push[] = [];

  constructor(private readonly onPush?: (push: Push) => void) {}

  send(userId: string, heading: string, content: string, data: PushData): Promise<void> {
    const push = { userId, heading, content, data };
    this.pushes.push(push);
    this.onPush?.(push);
    return Promise.resolve();
  }

  getPushes(userId: string): Push[] {
    return this.pushes.filter((push) => push.userId === userId);
  }
}
