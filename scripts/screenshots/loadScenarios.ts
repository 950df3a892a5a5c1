import { readdir } from 'node:fs/promises';
import type { Scenario } from './Scenario';

const scenarioDirectory = new URL('./scenarios/', import.meta.url);

function importScenarios(fileName: string): Promise<{ scenarios: Scenario[] }> {
  return import(new URL(fileName, scenarioDirectory).href).then((module: { scenarios: Scenario[] }) => module);
}

export async function loadScenarios(): Promise<Scenario[]> {
  const modules = await Promise.all((await readdir(scenarioDirectory)).map(importScenarios));
  return modules.flatMap((module) => module.scenarios);
}
