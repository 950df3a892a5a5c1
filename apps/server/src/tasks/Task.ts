import type * as v from 'valibot';
import type { ServerContext } from '../ServerContext';

/** Background work. A task runs at least once, and again with backoff after it throws, so it must be idempotent. */
export interface Task<Payload = unknown> {
  name: string;
  /** A payload holds ids, never names, e-mail addresses or secrets. Its `companyId` tags error reports. */
  payloadSchema: v.GenericSchema<unknown, Payload>;
  /** The default of 25 attempts spans about three days. */
  maxAttempts?: number;
  /** A crontab expression in UTC, for a recurring task. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}
