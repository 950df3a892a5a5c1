import { MINUTE_MS } from '@groundworks/domain/common/dates';
import { createListSchema } from '@groundworks/domain/common/lists';
import { mergeLatestPositions } from '@groundworks/domain/positions/mergeLatestPositions';
import { type Position, PositionSchema } from '@groundworks/domain/positions/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { Clock } from '../../ports/Clock';
import { useDependencies } from '../../ports/Dependencies';
import { useSession } from '../../session/SessionContext';
import { POLL_INTERVAL_MS } from '../../sync/SyncEngine';
import { useCachedResponse } from '../../sync/useCachedResponse';
import { useSyncStatus } from '../../sync/useSyncStatus';

const UPDATE_INTERVAL_MS = 1000;
// Without any event, statuses and ages still change.
const IDLE_UPDATE_INTERVAL_MS = 5000;
// The server sends an event once, so a lost one is repaired by a fetch.
const CONNECTED_POLL_INTERVAL_MS = 5 * MINUTE_MS;

const PositionListSchema = createListSchema(PositionSchema);

interface PositionSnapshot {
  positionsByAssetId: ReadonlyMap<string, Position>;
  now: Date;
}

interface LatestPositions extends PositionSnapshot {
  /** False until the server or the cache has answered. */
  isLoaded: boolean;
  error: Error | null;
  refreshPositions: () => void;
}

function startInterval(clock: Clock, intervalMs: number, callback: () => void): () => void {
  let cancelTimer = clock.startTimer(intervalMs, handleTick);
  function handleTick(): void {
    cancelTimer = clock.startTimer(intervalMs, handleTick);
    callback();
  }
  return () => cancelTimer();
}

/** Buffers realtime events outside React, and renders them at most once a second. */
function usePositionEvents(isEnabled: boolean): PositionSnapshot {
  const { clock } = useDependencies();
  const { sync } = useSession();
  const [snapshot, setSnapshot] = useState<PositionSnapshot>(() => ({
    positionsByAssetId: new Map(),
    now: clock.getCurrentTime(),
  }));

  useEffect(() => {
    if (!isEnabled) return;
    const buffer = new Map<string, Position>();
    let flushedAtMs = -Infinity;

    function flushBuffer(): void {
      const now = clock.getCurrentTime();
      if (buffer.size === 0 && Math.abs(now.getTime() - flushedAtMs) < IDLE_UPDATE_INTERVAL_MS) return;
      const positions = [...buffer.values()];
      buffer.clear();
      flushedAtMs = now.getTime();
      setSnapshot((previous) => ({
        positionsByAssetId: mergeLatestPositions(new Map(previous.positionsByAssetId), positions),
        now,
      }));
    }

    flushBuffer();
    const stopInterval = startInterval(clock, UPDATE_INTERVAL_MS, flushBuffer);
    const unsubscribe = sync.subscribeToPositions((positions) => mergeLatestPositions(buffer, positions));
    return () => {
      stopInterval();
      unsubscribe();
    };
  }, [clock, sync, isEnabled]);

  return snapshot;
}

/** Follows every asset's latest position while the screen is focused. */
export function useLatestPositions(): LatestPositions {
  const { clock, appLifecycle } = useDependencies();
  const isFocused = useIsFocused();
  const isRealtimeConnected = useSyncStatus((status) => status.isRealtimeConnected);
  const { body, error, refreshResponse } = useCachedResponse('/positions/latest', PositionListSchema);
  const events = usePositionEvents(isFocused);

  useEffect(() => {
    if (!isFocused) return;
    function pollPositions(): void {
      if (appLifecycle.isInForeground()) refreshResponse();
    }
    pollPositions();
    return startInterval(clock, isRealtimeConnected ? CONNECTED_POLL_INTERVAL_MS : POLL_INTERVAL_MS, pollPositions);
  }, [appLifecycle, clock, isFocused, isRealtimeConnected, refreshResponse]);

  const positionsByAssetId = useMemo(
    () => mergeLatestPositions(new Map(), [...(body?.items ?? []), ...events.positionsByAssetId.values()]),
    [body, events],
  );
  return {
    positionsByAssetId,
    now: events.now,
    isLoaded: body !== undefined,
    error,
    refreshPositions: refreshResponse,
  };
}
