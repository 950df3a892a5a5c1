import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as v from 'valibot';
import { useSession } from '../session/SessionContext';

/** A read that needs a connection. Its query key is `[path]`. To keep the response, use `useCachedResponse`. */
export function useServerQuery<Body>(path: string, schema: v.GenericSchema<unknown, Body>): UseQueryResult<Body> {
  const { api } = useSession();
  return useQuery({ queryKey: [path], queryFn: () => api.fetchJson({ method: 'GET', path }, schema) });
}
