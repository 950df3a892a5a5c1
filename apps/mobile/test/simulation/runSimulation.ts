import { setImmediate } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import { startUserSession } from '../../../server/test/support/fixtures';
import { pullChanges } from '../../../server/test/support/requests';
import { queryRecords } from '../../src/database/queryRecords';
import * as chat from './chatOperations';
import * as disruptions from './disruptions';
import { findPhoneViolations } from './findPhoneViolations';
import { findServerViolations } from './findServerViolations';
import { Random } from './Random';
import * as records from './recordOperations';
import { type Simulation, startSimulation, type Step } from './startSimulation';

/** In operations. A check at the end alone would miss a wrong value that a later write replaced. */
const CHECK_INTERVAL = 250;
const DRAIN_TIMEOUT_MS = 60_000;
const STEP_DURATION_MS = 500;

const weightedOperations: [(step: Step) => unknown, number][] = [
  [records.createRecord, 28],
  [records.editRecord, 34],
  [records.deleteRecord, 8],
  [records.changeDeviationStatus, 10],
  [records.changeSetting, 8],
  [records.resolveRejections, 4],
  [chat.sendMessage, 32],
  [chat.readMessages, 10],
  [chat.toggleMute, 8],
  [chat.leaveGroup, 2],
  [chat.joinGroup, 4],
  [chat.toggleJob, 4],
  [disruptions.loseCoverage, 5],
  [disruptions.regainCoverage, 14],
  [disruptions.switchApp, 4],
  [disruptions.restartApp, 4],
  [disruptions.advanceClock, 4],
  [disruptions.skewClock, 4],
  [disruptions.deliverLateRequests, 4],
  [disruptions.expireAccessToken, 4],
  [disruptions.signOutAndIn, 2],
  [disruptions.forceSignOut, 1],
  [disruptions.changeRole, 2],
];

async function runOperation(simulation: Simulation, random: Random) {
  const app = random.drawItem(simulation.apps);
  app.faultInjector.startFaults();
  await app.ensureSignedIn();
  await random.drawWeightedItem(weightedOperations)({ ...simulation, app, random });

  for (const { phone } of simulation.apps) phone.clock.advanceTime(STEP_DURATION_MS);
  await setImmediate();
  // Otherwise the next operation overlaps the requests in flight.
  if (random.drawBoolean()) await app.faultInjector.waitForResponses();
}

/** Waits until the phone has sent everything and completed a pull. */
function drainOutbox(step: Step) {
  const { app } = step;
  return waitFor(
    async () => {
      await app.ensureSignedIn();
      await records.resolveRejections(step);
      app.phone.network.setOnline(true);
      await app.session.sync.runner.requestFlush();
      expect(await queryRecords(app.session.database, 'outbox_entries')).toEqual([]);
      expect(app.isSignedIn()).toBe(true);
    },
    { timeout: DRAIN_TIMEOUT_MS },
  );
}

async function settleApps(simulation: Simulation, random: Random) {
  const { apps } = simulation;
  for (const app of apps) await app.faultInjector.stopFaults();
  for (const app of apps) await drainOutbox({ ...simulation, app, random });
  for (const app of apps) await app.faultInjector.deliverLateRequests();
  for (const app of apps) await drainOutbox({ ...simulation, app, random });
}

async function findViolations(simulation: Simulation) {
  const { getRecords } = await pullChanges(await startUserSession(simulation.admin.email), simulation.adminCursor);
  const violations = await findServerViolations(simulation, getRecords);
  for (const app of simulation.apps) {
    violations.push(...(await findPhoneViolations(app, getRecords('odometer_readings'))));
  }
  return violations;
}

/**
 * Runs random operations on three phones, and returns a line for each broken guarantee.
 * The seed fixes the operations and each phone's sequence of faults. Their interleaving depends on real timing.
 */
export async function runSimulation({ seed, operationCount, sendToServer = fetch }) {
  const simulation = await startSimulation(seed, sendToServer);
  let violations: string[] = [];
  for (let number = 1; number <= operationCount && violations.length === 0; number++) {
    const random = new Random(`${seed}:${number}`);
    await runOperation(simulation, random);
    if (number % CHECK_INTERVAL !== 0 && number !== operationCount) continue;
    await settleApps(simulation, random);
    violations = await findViolations(simulation);
  }
  return { simulation, violations };
}
