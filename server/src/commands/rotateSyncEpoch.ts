import { pino } from 'pino';

import { databaseConfigSchema, parseEnvironment } from '../config.js';
import { createPool } from '../database/pool.js';
import { rotateSyncEpoch } from '../sync/queries.js';

const config = parseEnvironment(databaseConfigSchema, process.env);
const logger = pino();
const pool = createPool(config.DATABASE_URL, logger);

await rotateSyncEpoch(pool);
await pool.end();
logger.info('syncEpoch changed: every device will upload its records again');
