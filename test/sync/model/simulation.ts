import {
  AxiosError,
  isAxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { signInTestAccount } from '../../../dev/backend/testLogin';
import { createRandom, type Random } from '../../../dev/sampleData/random';
import { RuleError } from '../../../src/domain/errors';
import { MINUTE_MS } from '../../../src/domain/time';
import { openAccountContext } from '../../../src/lib/account/accountContext';
import type { Credentials } from '../../../src/lib/auth/credentials';
import { deleteOrphanedPhotoFiles } from '../../../src/lib/photos/photoFileCleanup';
import { runSync } from '../../../src/lib/sync/runSync';
import type { TestContext } from '../../createTestContext';
import type { TestServer } from '../../server/startTestServer';
import { dropRequest, dropResponse, interceptRequests, sendRequest } from '../interceptRequests';
import { createDevice, syncDevices } from '../syncFixtures';
import { LOG_ACTIONS, type LogActionName } from './logActions';
import { createLogModel, type LogModel } from './logModel';
import type { DeviceName, RequestEvent, Step } from './steps';

export interface Simulation {
  credentials: Credentials;
  devices: Record<DeviceName, TestContext>;
  model: LogModel;
  random: Random;
  /** Requests that failed on their device, and that reach the server when the run ends. */
  delayedRequests: InternalAxiosRequestConfig[];
}

/** Three devices of a new account. `seed` determines every record id and every action's target. */
export async function createSimulation(server: TestServer, seed: number): Promise<Simulation> {
  const credentials = await signInTestAccount(server.apiUrl);
  const random = createRandom(seed);
  const devices = {
    phone: await createDevice(server, credentials),
    tablet: await createDevice(server, credentials),
    sparePhone: await createDevice(server, credentials),
  };
  for (const { services } of Object.values(devices)) services.createId = () => random.createId();
  return { credentials, devices, random, model: createLogModel(), delayedRequests: [] };
}

export async function runStep(simulation: Simulation, [deviceName, event]: Step): Promise<void> {
  const device = simulation.devices[deviceName];
  // Most steps do not advance the clocks, so that edits tie in both version and updatedAt.
  const elapsedMs = simulation.random.pickItem([0, 0, 0, MINUTE_MS]);
  for (const { clock } of Object.values(simulation.devices)) clock.now += elapsedMs;

  switch (event.type) {
    case 'action':
      return runAction(simulation, device, event.actionName);
    case 'sync':
      return runUnreliableSync(simulation, device, event.requestEvents);
    case 'restart':
      simulation.devices[deviceName] = await restartDevice(device, simulation.credentials);
      return;
    case 'clockChange':
      device.clock.now += event.offsetMinutes * MINUTE_MS;
  }
}

/** Lets every device finish syncing over a reliable network. */
export async function completeSimulation({ devices, delayedRequests }: Simulation): Promise<void> {
  await syncDevices(...Object.values(devices));
  for (const request of delayedRequests) {
    // The server answers 410 to the upload of a photo that has been deleted since.
    await sendRequest({ ...request, validateStatus: (status) => [200, 410].includes(status) });
  }
  await syncDevices(...Object.values(devices));
  await Promise.all(Object.values(devices).map(deleteOrphanedPhotoFiles));
}

/** An action that a product rule refuses changes nothing, as in the app. */
async function runAction({ model, random }: Simulation, device: TestContext, name: LogActionName) {
  try {
    await LOG_ACTIONS[name]({ ...device, model, random });
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
}

async function restartDevice(device: TestContext, credentials: Credentials): Promise<TestContext> {
  const { database, services, i18n, clock } = device;
  await database.close();
  return { ...(await openAccountContext(services, i18n, credentials)), services, clock };
}

async function runUnreliableSync(
  simulation: Simulation,
  device: TestContext,
  requestEvents: RequestEvent[],
) {
  const remainingEvents = [...requestEvents];
  interceptRequests(device, (request) =>
    handleRequest(simulation, device, request, remainingEvents.shift() ?? { type: 'delivered' }),
  );
  try {
    await runSync(device);
  } catch (error) {
    if (!isAxiosError(error) || error.code !== AxiosError.ERR_NETWORK) throw error;
  }
  interceptRequests(device, sendRequest);
}

async function handleRequest(
  simulation: Simulation,
  device: TestContext,
  request: InternalAxiosRequestConfig,
  event: RequestEvent,
): Promise<AxiosResponse> {
  switch (event.type) {
    case 'delivered':
      return sendRequest(request);
    case 'lostRequest':
      return dropRequest(request);
    case 'lostResponse':
      return dropResponse(request);
    case 'delayed':
      simulation.delayedRequests.push(request);
      return dropRequest(request);
    case 'duplicated':
      await sendRequest(request);
      return sendRequest(request);
    case 'concurrentAction':
      await runAction(simulation, device, event.actionName);
      return sendRequest(request);
    case 'concurrentSync': {
      const otherDevices = Object.values(simulation.devices).filter((other) => other !== device);
      await runSync(simulation.random.pickItem(otherDevices));
      return sendRequest(request);
    }
  }
}
