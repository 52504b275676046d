import { startTestServer } from '../../test/server/startTestServer';
import { startAppServer } from './startAppServer';

/** Passes both addresses to the workers in the environment, and returns the global teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const appServer = await startAppServer();
  const testServer = await startTestServer().catch(async (error: unknown) => {
    await appServer.stop();
    throw error;
  });
  process.env.E2E_APP_URL = appServer.appUrl;
  process.env.E2E_API_URL = testServer.apiUrl;

  return async () => {
    await Promise.all([appServer.stop(), testServer.stop()]);
  };
}
