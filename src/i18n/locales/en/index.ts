import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { fishingTypes } from './fishingTypes';
import { formats } from './formats';
import { home } from './home';
import { live } from './live';
import { map } from './map';
import { setup } from './setup';
import { species } from './species';
import { spots } from './spots';
import { tabs } from './tabs';
import { widgets } from './widgets';

export const en = {
  alerts,
  auth,
  common,
  errors,
  fishingTypes,
  formats,
  home,
  live,
  map,
  setup,
  species,
  spots,
  tabs,
  widgets,
} as const;
