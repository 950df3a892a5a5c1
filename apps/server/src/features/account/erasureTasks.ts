import { ERASURE_DELAY_MS } from '@groundworks/domain/account/getErasureDate';
import * as v from 'valibot';
import { enqueueTask } from '../../tasks/enqueueTask';
import type { Task } from '../../tasks/Task';
import type { Membership } from '../auth/queries';
import { eraseUser } from './eraseUser';

export const eraseUserTask: Task<Membership> = {
  name: 'erase_user',
  payloadSchema: v.object({ companyId: v.string(), userId: v.string() }),
  run: eraseUser,
};

/** Reads the due requests every hour, so an erasure happens even when an earlier task ran out of attempts. */
export const enqueueDueErasuresTask: Task = {
  name: 'enqueue_due_erasures',
  payloadSchema: v.unknown(),
  schedule: '20 * * * *',
  async run({ database, clock }): Promise<void> {
    const latestRequestTime = new Date(clock.getCurrentTime().getTime() - ERASURE_DELAY_MS);
    const memberships = await database
      .selectFrom('users')
      .select(['company_id as companyId', 'id as userId'])
      .where('is_erased', '=', false)
      .where('deletion_requested_at', '<=', latestRequestTime.toISOString())
      .execute();
    for (const membership of memberships) {
      await enqueueTask(database, eraseUserTask, membership, { key: `erasure:${membership.userId}` });
    }
  },
};
