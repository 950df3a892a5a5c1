import { afterEach, expect, test } from 'vitest';
import { createCompanyAdmin, createProject } from '../support/fixtures';
import { fetchBody } from '../support/requests';
import { testServer } from '../support/testServer';

const { weatherProvider } = testServer;
const PIN = { lat: 59.23, lon: 17.99 };

afterEach(() => {
  weatherProvider.isUnavailable = false;
});

async function fetchWeather(projectFields: object) {
  const admin = await createCompanyAdmin();
  const project = await createProject(admin, projectFields);
  return (await fetchBody(admin, 'GET', `/projects/${project.id}/weather`)).weather;
}

test('answers with the weather at the pin', async () => {
  expect(await fetchWeather(PIN)).toMatchObject({ condition: 'partly_cloudy' });
});

test('answers null for a project without a pin', async () => {
  expect(await fetchWeather({})).toBeNull();
});

test('answers null when the provider is unavailable', async () => {
  weatherProvider.isUnavailable = true;

  expect(await fetchWeather(PIN)).toBeNull();
});
