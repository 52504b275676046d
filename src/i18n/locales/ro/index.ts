import { alerts } from './alerts';
import { analytics } from './analytics';
import { auth } from './auth';
import { billing } from './billing';
import { catches } from './catches';
import { common } from './common';
import { csvExport } from './csvExport';
import { errors } from './errors';
import { filters } from './filters';
import { fishingTypes } from './fishingTypes';
import { forecast } from './forecast';
import { formats } from './formats';
import { history } from './history';
import { home } from './home';
import { legal } from './legal';
import { live } from './live';
import { map } from './map';
import { preferences } from './preferences';
import { sessionDetail } from './sessionDetail';
import { settings } from './settings';
import { setup } from './setup';
import { sharing } from './sharing';
import { species } from './species';
import { spots } from './spots';
import { sync } from './sync';
import { tabs } from './tabs';
import { weather } from './weather';
import { widgets } from './widgets';

export const ro = {
  alerts,
  analytics,
  auth,
  billing,
  catches,
  common,
  csvExport,
  errors,
  filters,
  fishingTypes,
  forecast,
  formats,
  history,
  home,
  legal,
  live,
  map,
  preferences,
  sessionDetail,
  settings,
  setup,
  sharing,
  species,
  spots,
  sync,
  tabs,
  weather,
  widgets,
} as const;
