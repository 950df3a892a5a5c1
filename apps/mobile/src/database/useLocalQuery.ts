import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../session/SessionContext';
import type { LocalDatabase } from './openDatabase';
import type { LocalTable } from './tables';

interface LocalQuery<Result> {
  /** Every value that `runQuery` depends on. It must be serializable as JSON. */
  key: unknown;
  /** The query runs again after a write to any of these. */
  tables: LocalTable[];
  runQuery: (database: LocalDatabase) => Promise<Result>;
  /** Returns the previous key's result while the new key loads, as a growing list needs. */
  keepsPreviousResult?: boolean;
  /** Preserves the identity of what is unchanged. */
  shareStructure?: (previousResult: Result, nextResult: Result) => Result;
}

/** Observes the local database. Returns undefined until the first result. A failed query reaches the error boundary. */
export function useLocalQuery<Result>(query: LocalQuery<Result>): Result | undefined {
  const { database } = useSession();
  const key = JSON.stringify([query.tables, query.key]);
  const [state, setState] = useState<{ key: string; result: Result }>();
  const [failure, setFailure] = useState<Error>();

  // Not useEffectEvent, which in React 19.2 keeps its first callback inside a memoized component.
  const latestQuery = useRef(query);
  useEffect(() => {
    latestQuery.current = query;
  });

  useEffect(() => {
    const { runQuery, tables, shareStructure = replaceEqualDeep } = latestQuery.current;
    let latestRunIndex = 0;

    async function refreshResult(): Promise<void> {
      const runIndex = ++latestRunIndex;
      const nextResult = await runQuery(database);
      if (runIndex !== latestRunIndex) return;
      setState((previous) => {
        const result = previous ? shareStructure(previous.result, nextResult) : nextResult;
        return previous?.key === key && previous.result === result ? previous : { key, result };
      });
    }

    // Emits once on subscription.
    const subscription = database.withChangesForTables(tables).subscribe(() => {
      refreshResult().catch((cause: unknown) =>
        setFailure(new Error(`query on ${tables.join(', ')} failed`, { cause })),
      );
    });
    return () => {
      latestRunIndex++;
      subscription.unsubscribe();
    };
  }, [database, key]);

  if (failure) throw failure;
  return state?.key === key || query.keepsPreviousResult ? state?.result : undefined;
}
