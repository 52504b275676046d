export const DEVELOPMENT_API_PORT = 4000;

/** The development server runs on the machine that serves the JavaScript. */
export function getDevelopmentApiUrl(hostname: string): string {
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
