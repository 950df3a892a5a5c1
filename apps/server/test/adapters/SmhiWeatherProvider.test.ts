import { HOUR_MS } from '@groundworks/domain/common/dates';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { SmhiWeatherProvider, WEATHER_CACHE_DURATION_MS } from '../../src/adapters/SmhiWeatherProvider';
import { FakeClock } from '../support/FakeClock';

const SITE = { lat: 59.2329, lon: 17.9942 };
const RAIN = { air_temperature: 6.4, wind_speed: 7.1, symbol_code: 19 };

function createEntry(hourOffset: number, data: object) {
  return { time: new Date(Date.now() + hourOffset * HOUR_MS).toISOString(), data };
}

async function startSmhiServer(body: unknown, status = 200) {
  const paths: string[] = [];
  const app = Fastify();
  app.get('*', (request, reply) => {
    paths.push(request.url);
    return reply.status(status).send(body);
  });
  const clock = new FakeClock();
  const provider = new SmhiWeatherProvider(await app.listen({ host: '127.0.0.1', port: 0 }), clock);
  onTestFinished(() => app.close());
  return { provider, paths, clock };
}

test('requests the point forecast with the longitude first', async () => {
  const { provider, paths } = await startSmhiServer({ timeSeries: [] });

  await provider.fetchCurrentWeather(SITE);

  expect(paths).toEqual(['/api/category/snow1g/version/1/geotype/point/lon/17.99/lat/59.23/data.json']);
});

test('returns the entry of the current hour', async () => {
  const timeSeries = [createEntry(-2, { symbol_code: 1 }), createEntry(0.5, RAIN), createEntry(3, { symbol_code: 1 })];
  const { provider } = await startSmhiServer({ timeSeries });

  expect(await provider.fetchCurrentWeather(SITE)).toEqual({
    condition: 'rain',
    temperature_celsius: 6.4,
    wind_speed_mps: 7.1,
  });
});

test('reads 9999 as a missing value', async () => {
  const { provider } = await startSmhiServer({
    timeSeries: [createEntry(0, { ...RAIN, air_temperature: 9999, symbol_code: 9999 })],
  });

  expect(await provider.fetchCurrentWeather(SITE)).toEqual({
    condition: null,
    temperature_celsius: null,
    wind_speed_mps: 7.1,
  });
});

test('answers a second request from the cache', async () => {
  const { provider, paths } = await startSmhiServer({ timeSeries: [createEntry(0, RAIN)] });

  await provider.fetchCurrentWeather(SITE);
  await provider.fetchCurrentWeather(SITE);

  expect(paths).toHaveLength(1);
});

test('asks again when the cached answer has expired', async () => {
  const { provider, paths, clock } = await startSmhiServer({ timeSeries: [createEntry(0, RAIN)] });
  await provider.fetchCurrentWeather(SITE);

  clock.advanceTime(WEATHER_CACHE_DURATION_MS);
  await provider.fetchCurrentWeather(SITE);

  expect(paths).toHaveLength(2);
});

test('returns null for a point outside the grid', async () => {
  const { provider } = await startSmhiServer('Requested point is out of bounds', 404);

  expect(await provider.fetchCurrentWeather({ lat: 40.4, lon: -3.7 })).toBeNull();
});

test('rejects when the service fails', async () => {
  const { provider } = await startSmhiServer('Unavailable', 503);

  await expect(provider.fetchCurrentWeather(SITE)).rejects.toThrow('status 503');
});
