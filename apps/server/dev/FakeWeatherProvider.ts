import type { Weather } from '@groundworks/domain/diary/schemas';
import type { WeatherProvider } from '../src/ports/WeatherProvider';

export class FakeWeatherProvider implements WeatherProvider {
  isUnavailable = false;

  fetchCurrentWeather(): Promise<Weather> {
    if (this.isUnavailable) return Promise.reject(new Error('weather provider is unavailable'));
    return Promise.resolve({ condition: 'partly_cloudy', temperature_celsius: 7.6, wind_speed_mps: 4.2 });
  }
}
