import type { Weather } from '@groundworks/domain/diary/schemas';

export interface WeatherProvider {
  /** Resolves to null for a point that the provider does not cover, and rejects when the provider does not answer. */
  fetchCurrentWeather(point: { lat: number; lon: number }): Promise<Weather | null>;
}
