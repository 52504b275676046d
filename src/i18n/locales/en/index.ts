import { alerts } from './alerts';
import { common } from './common';
import { errors } from './errors';
import { fishingTypes } from './fishingTypes';
import { formats } from './formats';
import { species } from './species';

export const en = {
  alerts,
  common,
  errors,
  fishingTypes,
  formats,
  species,
} as const;
