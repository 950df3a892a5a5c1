import type { Weather } from '@groundworks/domain/diary/schemas';
import { type Actor, runReadTransaction } from '../../database/transactions';
import type { ServerContext } from '../../ServerContext';
import { getProject } from '../projects/queries';

/** Returns null when the project has no pin or the provider does not answer. The user then types the weather. */
export async function fetchSiteWeather(
  context: ServerContext,
  actor: Actor,
  projectId: string,
): Promise<Weather | null> {
  const { lat, lon } = await runReadTransaction(context, actor, (scope) => getProject(scope, projectId));
  if (lat === null || lon === null) return null;

  try {
    return await context.weatherProvider.fetchCurrentWeather({ lat, lon });
  } catch (error) {
    context.logger.warn({ err: error, projectId }, 'weather request failed');
    return null;
  }
}
