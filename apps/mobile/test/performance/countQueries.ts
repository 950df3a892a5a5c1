import { act } from 'expo-router/testing-library';
import type { Phone } from '../support/phones';

const READ_METHODS = ['find', 'query', 'queryIds', 'unsafeQueryRaw', 'count'];
const IDLE_TURN_COUNT = 20;

/** Counts the reads of every database that `phone` opens from now on, and the rows that they return. */
export function countQueries(phone: Phone) {
  const counts = { queryCount: 0, rowCount: 0 };
  const { createAdapter } = phone.databaseDriver;

  phone.databaseDriver.createAdapter = (options) => {
    const adapter = createAdapter(options);
    for (const method of READ_METHODS) {
      const readRows = adapter[method].bind(adapter);
      adapter[method] = (...parameters) => {
        const onResult = parameters.pop();
        counts.queryCount++;
        readRows(...parameters, (result) => {
          counts.rowCount += Array.isArray(result.value) ? result.value.length : 1;
          onResult(result);
        });
      };
    }
    return adapter;
  };

  /** A result can render a component that queries again, so this waits until the event loop's turns start no query. */
  return async function getFinalCounts() {
    for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
      const { queryCount } = counts;
      await act(() => new Promise((resolve) => setTimeout(resolve)));
      idleTurnCount = counts.queryCount === queryCount ? idleTurnCount + 1 : 0;
    }
    return { ...counts };
  };
}
