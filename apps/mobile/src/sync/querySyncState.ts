import type { LocalDatabase } from '../database/openDatabase';
import { queryRecord } from '../database/queryRecords';
import type { SyncState } from '../database/tables';

const INITIAL_STATE: SyncState = { id: 'pull', cursor: '', last_synced_at: null, lacks_archive: false };

export async function querySyncState(database: LocalDatabase): Promise<SyncState> {
  return (await queryRecord(database, 'sync_state', INITIAL_STATE.id)) ?? INITIAL_STATE;
}
