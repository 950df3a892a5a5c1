import { SiteWeatherSchema, type WeatherCondition } from '@groundworks/domain/diary/schemas';
import type { Project } from '@groundworks/domain/projects/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../session/SessionContext';
import { useToday } from '../../session/useCurrentTime';
import { useIsOnline } from '../../sync/useSyncStatus';

const conditionLabels: Record<WeatherCondition, MessageDescriptor> = {
  clear: msg`Clear sky`,
  partly_cloudy: msg`Partly cloudy`,
  overcast: msg`Overcast`,
  fog: msg`Fog`,
  showers: msg`Showers`,
  rain: msg`Rain`,
  heavy_rain: msg`Heavy rain`,
  thunder: msg`Thunder`,
  sleet: msg`Sleet`,
  snow: msg`Snow`,
};

/** Returns "Rain, 6 °C, 7 m/s" once the server has answered. Until then, and for any date but today, it returns ''. */
export function useSiteWeather(project: Project, date: string): string {
  const { t } = useLingui();
  const { api } = useSession();
  const isOnline = useIsOnline();
  const isToday = date === useToday();
  const { data } = useQuery({
    queryKey: ['weather', project.id, date],
    queryFn: () => api.fetchJson({ method: 'GET', path: `/projects/${project.id}/weather` }, SiteWeatherSchema),
    enabled: isOnline && isToday && project.lat !== null,
    staleTime: Infinity,
  });
  if (!data?.weather) return '';

  const { condition, temperature_celsius: temperature, wind_speed_mps: windSpeed } = data.weather;
  return [
    condition !== null && t(conditionLabels[condition]),
    temperature !== null && `${Math.round(temperature)} °C`,
    windSpeed !== null && `${Math.round(windSpeed)} m/s`,
  ]
    .filter(Boolean)
    .join(', ');
}
