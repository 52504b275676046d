import { pino } from 'pino';

import { databaseConfigSchema, parseEnvironment } from '../config.js';
import { migrateDatabase } from '../database/migrateDatabase.js';

const config = parseEnvironment(databaseConfigSchema, process.env);
await migrateDatabase(config.DATABASE_URL, pino());
