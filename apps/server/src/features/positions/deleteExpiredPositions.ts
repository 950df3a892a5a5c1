import { DAY_MS } from '@groundworks/domain/common/dates';
import { POSITION_RETENTION_DAYS } from '@groundworks/domain/positions/schemas';
import * as v from 'valibot';
import type { Task } from '../../tasks/Task';

export const deleteExpiredPositionsTask: Task = {
  name: 'delete_expired_positions',
  payloadSchema: v.unknown(),
  schedule: '20 1 * * *',
  async run({ database, clock }): Promise<void> {
    const retentionStart = new Date(clock.getCurrentTime().getTime() - POSITION_RETENTION_DAYS * DAY_MS).toISOString();

    // One statement for each asset uses the primary key, so ingest maintains no second index.
    for (const asset of await database.selectFrom('assets').select('id').execute()) {
      await database
        .deleteFrom('positions')
        .where('asset_id', '=', asset.id)
        .where('at', '<', retentionStart)
        .execute();
    }
    await database.deleteFrom('latest_positions').where('at', '<', retentionStart).execute();
    await database.deleteFrom('tracker_contacts').where('last_contact_at', '<', retentionStart).execute();
  },
};
