import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../api/ApiClient';
import { useSession } from '../session/SessionContext';

/** A write that needs a connection. It pulls before `onSuccess`, so that the screens already show the change. */
export function useServerMutation<Input = void, Result = unknown>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const { api, sync } = useSession();
  return useMutation({
    async mutationFn(input: Input): Promise<Result> {
      const result = await sendRequest(api, input);
      await sync.runner.requestPull();
      return result;
    },
    onSuccess,
  });
}
