import axios from 'axios';
import { createTestApp } from './createTestApp';
import { dropRequest, type RequestHandler } from './sync/interceptRequests';

/** An online device. `handlersByPath` answers its requests, and any other request fails. */
export async function createOnlineApp(handlersByPath: Partial<Record<string, RequestHandler>>) {
  const handleRequest: RequestHandler = (request) =>
    (handlersByPath[request.url ?? ''] ?? dropRequest)(request);
  jest.replaceProperty(axios.defaults, 'adapter', [handleRequest]);

  const app = await createTestApp();
  app.services.deviceStatus.setOnline(true);
  return { ...app, handlersByPath };
}
