import { readdir } from 'node:fs/promises';
import type { Scenario } from './Scenario';

const scenarioDirectory = new URL('./scenarios/', import.meta.url);

function importScenarios(fileName: string): Promise<Scenario[]> {
  return import(new URL(fileName, scenarioDirectory).href).then(
    (module: { scenarios: Scenario[] }) => module.scenarios,
  );
}

/** Returns the scenarios whose names start with one of `namePrefixes`, or all of them when it is empty. */
export async function loadScenarios(namePrefixes: string[]): Promise<Scenario[]> {
  const scenarios = (await Promise.all((await readdir(scenarioDirectory)).map(importScenarios))).flat();
  if (namePrefixes.length === 0) return scenarios;

  const matchingScenarios = scenarios.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
  if (matchingScenarios.length === 0) {
    const names = scenarios.map(({ name }) => name).join(', ');
    throw new Error(`no scenario name starts with ${namePrefixes.join(' or ')}. The names are ${names}.`);
  }
  return matchingScenarios;
}
