import { startTestServer, type TestServer } from '../server/startTestServer';

/** Runs one server for the calling test file. Call the returned function inside a test. */
export function setUpTestServer(): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());
  return () => server;
}
