import type { Vector3 } from 'three/webgpu';

import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { Gazetteer } from '@/domain/geography/Gazetteer';
import type { Town, TownKind } from '@/domain/geography/TownTable';

import type { MapPin } from '../../globeView.types';
import type { TerrainHeights } from '../../markers/markerSet';
import type { Font } from '../../text/Font';
import { toWorldPosition } from '../../worldSpace';
import { CellCache } from './viewCells';

const TOWNS_PER_CELL = 24;
const UNKNOWN_POPULATION = 300;
/** Ranks an administrative seat above a suburb of the same size. */
const KIND_WEIGHTS: Record<TownKind, number> = {
  capital: 5,
  provinceSeat: 3,
  districtSeat: 1.5,
  town: 1,
  landmark: 1,
};
/** GeoNames ids of San Francisco and Miami, the centres of far larger urban areas. They rank as capitals. */
const METROPOLITAN_CENTER_IDS = ['5391959', '4164138'];
/** A pin this near to a town's position stands for the town. */
const PINNED_TOWN_RADIUS_KM = 1;
/** A town farther from a pin than this does not lend it a name. */
const MAX_SUBSTITUTE_DISTANCE_KM = 25;

/** A named point: a town or a pin. */
export interface Site {
  key: string;
  name: string;
  /** On the terrain. */
  position: Vector3;
  seaLevelPosition: Vector3;
  population: number;
  importance: number;
  /** The town that it names. Null for a pin that is at no town. */
  townId: string | null;
  isPin: boolean;
}

/** The sites of one gazetteer's towns. Without a gazetteer, only pins have sites. */
export class TownSites {
  readonly cells = new CellCache(({ box }) =>
    (this.gazetteer?.findLargestTownsInBox(box, TOWNS_PER_CELL) ?? []).map(town =>
      this.createSite(town),
    ),
  );
  private readonly namingSites = new WeakMap<Coordinates, Site | null>();
  private readonly nearestTowns = new WeakMap<MapPin, Town | null>();

  constructor(
    private readonly gazetteer: Gazetteer | null,
    private readonly terrain: TerrainHeights,
  ) {}

  /** The town that an event or a user at `point` is said to be near. */
  findNamingSite(point: Coordinates): Site | null {
    if (!this.namingSites.has(point)) {
      const town = this.gazetteer?.findNamingTown(point);
      this.namingSites.set(point, town ? this.createSite(town) : null);
    }
    return this.namingSites.get(point) ?? null;
  }

  /** Where `font` cannot draw the pin's name, it takes the nearest town's. Null without either. */
  createPinSite(pin: MapPin, font: Font): Site | null {
    if (!this.nearestTowns.has(pin)) {
      this.nearestTowns.set(
        pin,
        this.gazetteer?.findNearestTown(pin, MAX_SUBSTITUTE_DISTANCE_KM) ?? null,
      );
    }
    const town = this.nearestTowns.get(pin);
    const name = font.canDrawText(pin.name) ? pin.name : town?.name;
    if (!name) {
      return null;
    }
    const isTown = town && (town.name === name || getDistanceKm(pin, town) < PINNED_TOWN_RADIUS_KM);
    return {
      key: `pin ${pin.id}`,
      name,
      position: toWorldPosition(pin, this.terrain.getRadius(pin)),
      seaLevelPosition: toWorldPosition(pin),
      population: isTown ? town.population : 0,
      importance: Infinity,
      townId: isTown ? town.id : null,
      isPin: true,
    };
  }

  private createSite(town: Town): Site {
    const kind = METROPOLITAN_CENTER_IDS.includes(town.id) ? 'capital' : town.kind;
    return {
      key: `town ${town.id}`,
      name: town.name,
      position: toWorldPosition(town, this.terrain.getRadius(town)),
      seaLevelPosition: toWorldPosition(town),
      population: town.population,
      importance: (town.population || UNKNOWN_POPULATION) * KIND_WEIGHTS[kind],
      townId: town.id,
      isPin: false,
    };
  }
}
