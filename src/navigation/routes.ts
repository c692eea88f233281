import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProFeature } from '@/domain/tiers';

export type RootStackParamList = {
  Globe: undefined;
  /** `eventId` is any id of the event's reports. `nearbyEventIds` are other markers under the tap. */
  Event: { eventId: string; nearbyEventIds?: string[] };
  List: undefined;
  Filters: undefined;
  Search: undefined;
  Legend: undefined;
  DataStatus: undefined;
  Alerts: undefined;
  /** Without `ruleId`, creates a rule. */
  RuleEditor: { ruleId?: string };
  AlertsHelp: undefined;
  SavedLocations: undefined;
  AddLocation: undefined;
  Safety: undefined;
  Settings: undefined;
  /** `feature` is the locked feature that opened it. Shows the subscription status on Pro. */
  Paywall: { feature?: ProFeature };
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
  Licenses: undefined;
};

const SHEET_ROUTE_NAMES: readonly string[] = [
  'Event',
  'Filters',
  'Legend',
  'DataStatus',
  'Safety',
] satisfies (keyof RootStackParamList)[];

/** A sheet leaves the screen beneath it visible. */
export function isSheetRoute({ name }: { name: string }): boolean {
  return SHEET_ROUTE_NAMES.includes(name);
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
