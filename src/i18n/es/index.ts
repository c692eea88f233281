import type { Strings } from '../strings';
import { alerts } from './alerts';
import { alertsHelp } from './alertsHelp';
import { app } from './app';
import { archive } from './archive';
import { common } from './common';
import { coverage } from './coverage';
import { credits } from './credits';
import { depth } from './depth';
import { event } from './event';
import { filters } from './filters';
import { formats } from './formats';
import { globe } from './globe';
import { history } from './history';
import { home } from './home';
import { impact } from './impact';
import { layers } from './layers';
import { licenses } from './licenses';
import { list } from './list';
import { notifications } from './notifications';
import { paywall } from './paywall';
import { places } from './places';
import { playback } from './playback';
import { privacy } from './privacy';
import { ruleEditor } from './ruleEditor';
import { safety } from './safety';
import { savedLocations } from './savedLocations';
import { search } from './search';
import { sequence } from './sequence';
import { settings } from './settings';
import { shaking } from './shaking';
import { tectonics } from './tectonics';
import { terms } from './terms';
import { trends } from './trends';

export const SPANISH_STRINGS: Strings = {
  alerts,
  alertsHelp,
  app,
  archive,
  common,
  coverage,
  credits,
  depth,
  event,
  filters,
  formats,
  globe,
  history,
  home,
  impact,
  layers,
  licenses,
  list,
  notifications,
  paywall,
  places,
  playback,
  privacy,
  ruleEditor,
  safety,
  savedLocations,
  search,
  sequence,
  settings,
  shaking,
  tectonics,
  terms,
  trends,
};
