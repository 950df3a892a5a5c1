export type PushData = { conversation_id: string } | { date: string } | { deviation_id: string };

export interface PushSender {
  send(userId: string, heading: string, content: string, data: PushData): Promise<void>;
}
