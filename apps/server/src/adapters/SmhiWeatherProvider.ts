import { HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import type { Weather, WeatherCondition } from '@groundworks/domain/diary/schemas';
import * as v from 'valibot';
import type { Clock } from '../ports/Clock';
import type { WeatherProvider } from '../ports/WeatherProvider';

export const WEATHER_CACHE_DURATION_MS = 30 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 5000;
const MISSING_VALUE = 9999;

// SMHI's symbol_code is its Wsymb2 scale.
const symbolGroups: { condition: WeatherCondition; codes: (number | null)[] }[] = [
  { condition: 'clear', codes: [1, 2] },
  { condition: 'partly_cloudy', codes: [3, 4] },
  { condition: 'overcast', codes: [5, 6] },
  { condition: 'fog', codes: [7] },
  { condition: 'showers', codes: [8, 9] },
  { condition: 'rain', codes: [18, 19] },
  { condition: 'heavy_rain', codes: [10, 20] },
  { condition: 'thunder', codes: [11, 21] },
  { condition: 'sleet', codes: [12, 13, 14, 22, 23, 24] },
  { condition: 'snow', codes: [15, 16, 17, 25, 26, 27] },
];

const ParameterSchema = v.pipe(
  v.nullish(v.number(), MISSING_VALUE),
  v.transform((value) => (value === MISSING_VALUE ? null : value)),
);

const ForecastSchema = v.object({
  timeSeries: v.array(
    v.object({
      time: v.string(),
      data: v.object({ air_temperature: ParameterSchema, wind_speed: ParameterSchema, symbol_code: ParameterSchema }),
    }),
  ),
});

/** Reads SMHI's point forecast, which covers the Nordic area. */
export class SmhiWeatherProvider implements WeatherProvider {
  private readonly cacheByPath = new Map<string, { weather: Weather | null; expiryTimeMs: number }>();

  constructor(
    private readonly baseUrl: string,
    private readonly clock: Clock,
  ) {}

  async fetchCurrentWeather({ lat, lon }: { lat: number; lon: number }): Promise<Weather | null> {
    const nowMs = this.clock.getCurrentTime().getTime();
    this.deleteExpiredEntries(nowMs);

    // Two decimals are about a kilometre, so neighbouring sites share a request.
    const path = `/api/category/snow1g/version/1/geotype/point/lon/${lon.toFixed(2)}/lat/${lat.toFixed(2)}/data.json`;
    const cacheEntry = this.cacheByPath.get(path);
    if (cacheEntry) return cacheEntry.weather;

    const weather = await this.fetchForecast(path, nowMs);
    this.cacheByPath.set(path, { weather, expiryTimeMs: nowMs + WEATHER_CACHE_DURATION_MS });
    return weather;
  }

  private deleteExpiredEntries(nowMs: number): void {
    for (const [path, { expiryTimeMs }] of this.cacheByPath) {
      if (expiryTimeMs <= nowMs) this.cacheByPath.delete(path);
    }
  }

  private async fetchForecast(path: string, nowMs: number): Promise<Weather | null> {
    const url = this.baseUrl.replace(/\/$/, '') + path;
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const body = await response.text();
    // SMHI answers 404 for a point outside its grid.
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`SMHI answered with status ${response.status}`);

    const { timeSeries } = v.parse(ForecastSchema, JSON.parse(body));
    const data = timeSeries.find(({ time }) => Math.abs(Date.parse(time) - nowMs) <= HOUR_MS)?.data;
    if (!data) return null;
    return {
      condition: symbolGroups.find(({ codes }) => codes.includes(data.symbol_code))?.condition ?? null,
      temperature_celsius: data.air_temperature,
      wind_speed_mps: data.wind_speed,
    };
  }
}
