import * as v from 'valibot';
import { runSimulation } from './runSimulation';
import type { Simulation } from './startSimulation';

const { SIMULATION_SEED: seed = '1', SIMULATION_OPERATION_COUNT: requestedCount } = process.env;
const operationCount = v.parse(v.pipe(v.string(), v.digits(), v.transform(Number)), requestedCount ?? '300');
const timeoutMs = 180_000 + operationCount * 1000;

function printSummary({ apps, model }: Simulation) {
  const summary = {
    seed,
    operationCount,
    recordCount: model.historiesById.size,
    writeCount: [...model.historiesById.values()].flatMap((history) => history.writes).length,
    rejectionCount: model.rejections.length,
    requestCount: apps.reduce((sum, app) => sum + app.phone.network.requestLines.length, 0),
    faultCount: apps.reduce((sum, app) => sum + app.faultInjector.faultCount, 0),
  };
  process.stdout.write(`${JSON.stringify(summary)}\n`);
}

test(
  `loses and duplicates nothing in ${operationCount} operations with seed ${seed}`,
  async () => {
    const { simulation, violations } = await runSimulation({ seed, operationCount });
    if (requestedCount) printSummary(simulation);

    expect(violations).toEqual([]);
  },
  timeoutMs,
);
