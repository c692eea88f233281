import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Circle } from '@/domain/geodesy';
import type { RadiusChoice, Site } from '@/domain/places/placeActivity';
import type { SavedLocation } from '@/domain/savedLocation';
import type { BoundaryPoint } from '@/domain/tectonics/boundaryPoint';
import type { ProFeature } from '@/domain/tiers';

export type RootStackParamList = {
  Globe: undefined;
  /** `eventId` is any id of the event's reports. `nearbyEventIds` are other markers under the tap. */
  Event: { eventId: string; nearbyEventIds?: string[] };
  Layers: undefined;
  Boundary: { boundary: BoundaryPoint };
  /** `place` need not be saved. Null is the position of the user. */
  Place: { place: SavedLocation | null; radiusChoice?: RadiusChoice };
  List: undefined;
  Filters: undefined;
  Search: undefined;
  Trends: undefined;
  /** The M6+ earthquakes since 1900 inside the circle. */
  History: Circle;
  Legend: undefined;
  DataStatus: undefined;
  Alerts: undefined;
  /** Without `ruleId`, creates a rule. */
  RuleEditor: { ruleId?: string };
  AlertsHelp: undefined;
  Places: undefined;
  PlaceEvents: { site: Site; title: string; radiusKm: number };
  AddLocation: undefined;
  Safety: { topic?: 'during' | 'after' | 'coast' } | undefined;
  Settings: undefined;
  /** `feature` is the locked feature that opened it. Shows the subscription status on Pro. */
  Paywall: { feature?: ProFeature };
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
  Licenses: undefined;
};

interface NamedRoute {
  name: string;
}

interface PanelTraits {
  /** A panel opened by a tap on the globe replaces this one; otherwise it opens above it. */
  isTransient: boolean;
}

/** Panels leave the globe interactive. `PANELS` in StackLayout.tsx has their components. */
const PANEL_TRAITS = {
  Event: { isTransient: true },
  Layers: { isTransient: true },
  Boundary: { isTransient: true },
  Place: { isTransient: false },
} satisfies Partial<Record<keyof RootStackParamList, PanelTraits>>;

export type PanelName = keyof typeof PANEL_TRAITS;

export const GLOBE_ROUTE_NAMES = ['Globe', ...(Object.keys(PANEL_TRAITS) as PanelName[])] as const;

const SHEET_ROUTE_NAMES: readonly string[] = [
  'Filters',
  'Legend',
  'DataStatus',
  'Safety',
] satisfies (keyof RootStackParamList)[];

export function isPanelRoute(route: NamedRoute): route is { name: PanelName } {
  return route.name in PANEL_TRAITS;
}

export function isTransientPanel(route: NamedRoute): boolean {
  return isPanelRoute(route) && PANEL_TRAITS[route.name].isTransient;
}

/** The Globe screen or one of its panels. */
export function isGlobeRoute(route: NamedRoute): boolean {
  return route.name === 'Globe' || isPanelRoute(route);
}

/** A modal sheet, which dims the route beneath it. */
export function isSheetRoute({ name }: NamedRoute): boolean {
  return SHEET_ROUTE_NAMES.includes(name);
}

/** The last of `routes` that is not a modal sheet. */
export function getVisibleScreen<Route extends NamedRoute>(routes: readonly Route[]): Route {
  const screens = routes.filter(route => !isSheetRoute(route));
  return screens[screens.length - 1];
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
