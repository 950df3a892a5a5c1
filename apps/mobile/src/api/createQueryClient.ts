import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { ErrorReporter } from '../ports/ErrorReporter';
import { isRequestFailure } from './errors';

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!isRequestFailure(error)) errorReporter.reportError(error);
  }

  // A request fails at once and the screen offers Retry. Nothing is cached beyond the screens that show it.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
  });
}
