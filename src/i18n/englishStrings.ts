import { about } from './en/about';
import { alerts } from './en/alerts';
import { alertsHelp } from './en/alertsHelp';
import { app } from './en/app';
import { common } from './en/common';
import { depth } from './en/depth';
import { event } from './en/event';
import { filters } from './en/filters';
import { formats } from './en/formats';
import { globe } from './en/globe';
import { list } from './en/list';
import { notifications } from './en/notifications';
import { paywall } from './en/paywall';
import { playback } from './en/playback';
import { ruleEditor } from './en/ruleEditor';
import { safety } from './en/safety';
import { savedLocations } from './en/savedLocations';
import { search } from './en/search';
import { sequence } from './en/sequence';
import { settings } from './en/settings';
import { shaking } from './en/shaking';

export const ENGLISH_STRINGS = {
  about,
  alerts,
  alertsHelp,
  app,
  common,
  depth,
  event,
  filters,
  formats,
  globe,
  list,
  notifications,
  paywall,
  playback,
  ruleEditor,
  safety,
  savedLocations,
  search,
  sequence,
  settings,
  shaking,
};
