import { alerts } from './en/alerts';
import { alertsHelp } from './en/alertsHelp';
import { app } from './en/app';
import { common } from './en/common';
import { credits } from './en/credits';
import { depth } from './en/depth';
import { event } from './en/event';
import { filters } from './en/filters';
import { formats } from './en/formats';
import { globe } from './en/globe';
import { licenses } from './en/licenses';
import { list } from './en/list';
import { notifications } from './en/notifications';
import { paywall } from './en/paywall';
import { playback } from './en/playback';
import { privacy } from './en/privacy';
import { ruleEditor } from './en/ruleEditor';
import { safety } from './en/safety';
import { savedLocations } from './en/savedLocations';
import { search } from './en/search';
import { sequence } from './en/sequence';
import { settings } from './en/settings';
import { shaking } from './en/shaking';
import { terms } from './en/terms';

export const ENGLISH_STRINGS = {
  alerts,
  alertsHelp,
  app,
  common,
  credits,
  depth,
  event,
  filters,
  formats,
  globe,
  licenses,
  list,
  notifications,
  paywall,
  playback,
  privacy,
  ruleEditor,
  safety,
  savedLocations,
  search,
  sequence,
  settings,
  shaking,
  terms,
};
