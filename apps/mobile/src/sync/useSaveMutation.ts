import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { recordSchemas, type SyncTable } from '@groundworks/domain/sync/records';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '../ports/Dependencies';
import { getRecordPath } from './outboxRoutes';
import { useServerMutation } from './useServerMutation';

/** Sends the `PUT` of a record that is not queued. Without `storedRecord` it creates one, with one id for all retries. */
export function useSaveMutation<Input extends object>(
  table: SyncTable,
  storedRecord: { id: string; updated_at: string } | undefined,
  onSuccess: () => void,
): UseMutationResult<object, Error, Input> {
  const { clock, idGenerator } = useDependencies();
  const [newId] = useState(() => idGenerator.generateId());

  return useServerMutation((api, input: Input) => {
    const path = getRecordPath(table, storedRecord?.id ?? newId);
    const body = { ...input, updated_at: getNextUpdatedAt(storedRecord, clock.getCurrentTime()) };
    return api.fetchJson<object>({ method: 'PUT', path, body }, recordSchemas[table]);
  }, onSuccess);
}
