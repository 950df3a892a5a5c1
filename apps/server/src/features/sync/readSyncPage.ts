import { IdSchema } from '@groundworks/domain/common/fields';
import { SYNC_TABLES } from '@groundworks/domain/sync/records';
import type { SyncPage } from '@groundworks/domain/sync/schemas';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ActorScope } from '../../database/transactions';
import { decodeCursor, encodeCursor } from '../../http/cursors';
import { HttpError } from '../../http/HttpError';
import { addReferencedProjects, hasArchive } from './archive';
import { readChanges } from './readChanges';
import { readInitialRecords } from './readInitialRecords';

const SyncCursorSchema = v.object({
  epoch: v.string(),
  role: v.string(),
  version: v.pipe(v.number(), v.safeInteger()),
  /** Present until a first pull is complete. Changes made meanwhile follow it, from `version`. */
  initial: v.optional(v.object({ table: v.picklist(SYNC_TABLES), afterId: v.optional(IdSchema) })),
});
type SyncCursor = v.InferOutput<typeof SyncCursorSchema>;

export async function readSyncPage(scope: ActorScope, encodedCursor: string): Promise<SyncPage> {
  const {
    sync_epoch: epoch,
    version: currentVersion,
    tableVersions,
  } = await scope.transaction
    .selectFrom('sync_versions')
    .select(['sync_epoch', 'version', sql<Record<string, number>>`table_versions`.as('tableVersions')])
    .where('company_id', '=', scope.companyId)
    .executeTakeFirstOrThrow();

  const cursor: SyncCursor =
    encodedCursor === ''
      ? { epoch, role: scope.role, version: currentVersion, initial: { table: SYNC_TABLES[0] } }
      : decodeCursor(SyncCursorSchema, encodedCursor);
  if (cursor.epoch !== epoch || cursor.role !== scope.role || cursor.version > currentVersion) {
    throw new HttpError(410, 'cursor_expired', 'cursor predates a role change or a restore, pull without a cursor');
  }

  if (cursor.initial) {
    const { changes, nextPosition } = await readInitialRecords(scope, cursor.initial);
    return {
      changes: await addReferencedProjects(scope, changes),
      cursor: encodeCursor({ ...cursor, initial: nextPosition }),
      has_more: nextPosition !== undefined || cursor.version < currentVersion,
      has_archive: nextPosition ? undefined : await hasArchive(scope),
    };
  }

  if (cursor.version === currentVersion) return { changes: {}, cursor: encodedCursor, has_more: false };

  const { changes, throughVersion } = await readChanges(scope, cursor.version, { currentVersion, tableVersions });
  return {
    changes: await addReferencedProjects(scope, changes),
    cursor: encodeCursor({ ...cursor, version: throughVersion }),
    has_more: throughVersion < currentVersion,
  };
}
