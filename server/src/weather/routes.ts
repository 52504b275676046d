import { Router } from 'express';

import { requireUser } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { parseInput } from '../http/validation.js';
import { getForecast, getWeather } from './reports.js';
import { forecastQuerySchema, weatherQuerySchema } from './schemas.js';

export function createWeatherRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.use(['/weather', '/forecast'], requireUser(dependencies.pool));

  router.get('/weather', async (request, response) => {
    const { at, ...position } = parseInput(weatherQuerySchema, request.query);
    response.json(await getWeather(dependencies, position, Date.parse(at), Date.now()));
  });

  router.get('/forecast', async (request, response) => {
    const { days, ...position } = parseInput(forecastQuerySchema, request.query);
    response.json(await getForecast(dependencies, position, days, Date.now()));
  });

  return router;
}
