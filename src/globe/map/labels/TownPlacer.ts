import { EARTH_RADIUS_KM, type Coordinates } from '@/domain/geodesy';
import { lerp } from '@/domain/math';
import type { Steps } from '@/scheduling/steps';

import { getUnobscuredSize } from '../../camera/viewport';
import { isCloseRange } from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import { projectToScreen } from '../../projectToScreen';
import { toWorldPosition } from '../../worldSpace';
import { getViewFrustum } from '../viewFrustum';
import type { LabelLayout } from './LabelLayout';
import { addSite, getSymbolBox, type ScreenSite } from './siteLabel';
import type { Site, TownSites } from './TownSites';
import { getPointsPerKm, isWholeEarthView, type ViewCell } from './viewCells';

/** Gives about 20 towns on a phone's Home. */
const SQUARE_POINTS_PER_TOWN = 9000;
const MAX_TOWN_COUNT = 50;
/** The satellite picture is busier than the vector map, and has this share of its towns. */
const SATELLITE_COUNT_RATIO = 0.55;
/** Where markers cover the land, the search ends after this many towns with no free position. */
const MAX_BLOCKED_TOWN_COUNT = 12;
/** This many of the most important towns in view are essential. */
const MAIN_TOWN_COUNT = 3;
/** A town needs this importance for each square kilometre that a square point covers. */
const MIN_IMPORTANCE_PER_KM2 = 4000;
/** A town that is already named is replaced only by one that is this many times more important. */
const KEPT_TOWN_WEIGHT = 3;
/** No lesser town is named within a town's built-up area, which is kept within these radii. */
const EXCLUSION_RADIUS_POINTS = { min: 38, max: 75 };
/** Istanbul's 15 million people give a radius of 31 km. */
const URBAN_KM_PER_ROOT_POPULATION = 0.008;
const MAX_SUBURB_POPULATION = 1_000_000;
const KEPT_EXCLUSION_RATIO = 0.8;
/** The user's dot hides a town's own dot within this distance. */
const USER_TOWN_RADIUS_POINTS = 10;

/** Chooses the pins and towns of one layout, in order of priority. */
export class TownPlacer {
  /** The towns in view that have not been tried, with the most important last. */
  private readonly pendingSites: Site[];
  private readonly namedSites: ScreenSite[] = [];
  private readonly pointsPerKm: number;
  private blockedCount = 0;

  constructor(
    private readonly layout: LabelLayout,
    private readonly towns: TownSites,
    cells: readonly ViewCell[],
    private readonly content: GlobeContent,
  ) {
    const { frame, previousVariants } = layout;
    const frustum = getViewFrustum(frame.camera, frame.viewport);
    this.pointsPerKm = frame.pointsPerUnit / EARTH_RADIUS_KM;
    this.pendingSites = towns.cells
      .getItems(cells)
      .filter(
        site => frustum.containsPoint(site.seaLevelPosition) || previousVariants.has(site.key),
      )
      .map(site => ({
        site,
        rank: site.importance * (previousVariants.has(site.key) ? KEPT_TOWN_WEIGHT : 1),
      }))
      .filter(
        ({ site, rank }) =>
          rank * getPointsPerKm(site.seaLevelPosition, frame) ** 2 >= MIN_IMPORTANCE_PER_KM2,
      )
      .sort((first, second) => first.rank - second.rank)
      .map(({ site }) => site);
  }

  /** The pins, the towns of the events and of the user, and the main towns in view. */
  *placeEssentialSites(): Steps {
    yield;
    const { layout, namedSites, content } = this;
    const pinSites = content.pins.map(pin => this.towns.createPinSite(pin, layout.font));
    const personalSites = isWholeEarthView(layout.frame)
      ? pinSites
      : [...pinSites, ...this.findPersonalTowns()];
    for (const site of personalSites) {
      const screenSite = site && this.projectSite(site, { isEssential: true, isEmphasized: true });
      if (screenSite) {
        namedSites.push(screenSite);
      }
    }

    const maxCount = namedSites.length + MAIN_TOWN_COUNT;
    while (namedSites.length < maxCount && this.pendingSites.length > 0) {
      const site = this.pendingSites.pop()!;
      const screenSite = this.projectSite(site, { isEssential: true, isEmphasized: false });
      // A saved place or a village must not displace the city beside it.
      const blockingSites = namedSites.filter(
        other => !other.isEmphasized || other.site.population > site.population,
      );
      if (screenSite && !this.isExcluded(screenSite, blockingSites)) {
        namedSites.push(screenSite);
      }
    }
    namedSites.forEach(screenSite => layout.reserveBox(getSymbolBox(screenSite)));
    for (const screenSite of namedSites) {
      yield;
      addSite(layout, screenSite);
    }
  }

  /** Names further towns, until `countRatio` of the view's number of towns is reached. */
  *placeOtherTowns(countRatio: number): Steps {
    const { layout, namedSites, pendingSites } = this;
    const { width, height } = getUnobscuredSize(layout.frame.viewport);
    const maxCount =
      countRatio *
      lerp(1, SATELLITE_COUNT_RATIO, layout.frame.terrainScale) *
      Math.min(MAX_TOWN_COUNT, (width * height) / SQUARE_POINTS_PER_TOWN);
    while (
      namedSites.length < maxCount &&
      pendingSites.length > 0 &&
      this.blockedCount < MAX_BLOCKED_TOWN_COUNT
    ) {
      yield;
      const screenSite = this.projectSite(pendingSites.pop()!, {
        isEssential: false,
        isEmphasized: false,
      });
      if (
        !screenSite ||
        this.isExcluded(screenSite, namedSites) ||
        layout.overlapsLabel(getSymbolBox(screenSite))
      ) {
        continue;
      }
      if (addSite(layout, screenSite)) {
        namedSites.push(screenSite);
      } else {
        this.blockedCount += 1;
      }
    }
  }

  private findPersonalTowns(): (Site | null)[] {
    const { selectedEvent, featuredEvent, userPosition } = this.content;
    const events = [selectedEvent, isCloseRange(this.layout.frame) ? featuredEvent : null];
    return [
      userPosition && this.findUserTown(userPosition),
      ...events.map(event => event && this.towns.findNamingSite(event)),
    ];
  }

  /** From afar, a user in a suburb is shown the city under the dot. */
  private findUserTown(userPosition: Coordinates): Site | null {
    const position = toWorldPosition(userPosition);
    const maxDistance = USER_TOWN_RADIUS_POINTS / this.layout.frame.pointsPerUnit;
    return this.pendingSites
      .filter(site => site.seaLevelPosition.distanceTo(position) < maxDistance)
      .reduce(
        (best, site) => (best && best.importance >= site.importance ? best : site),
        this.towns.findNamingSite(userPosition),
      );
  }

  /** Null for a site that is out of view, and for a town that is already named. */
  private projectSite(
    site: Site,
    priority: Pick<ScreenSite, 'isEssential' | 'isEmphasized'>,
  ): ScreenSite | null {
    const { frame, previousVariants } = this.layout;
    const screenSite = {
      site,
      point: projectToScreen(site.position, frame),
      isWhite: this.content.shakingMap !== null,
      ...priority,
    };
    const { x, y } = screenSite.point;
    const isVisible =
      x > 0 &&
      x < frame.viewport.width &&
      y > 0 &&
      y < frame.viewport.height &&
      getPointsPerKm(site.seaLevelPosition, frame) > 0 &&
      this.layout.isInView(getSymbolBox(screenSite), previousVariants.has(site.key));
    const isNamed = !site.isPin && this.namedSites.some(other => other.site.townId === site.townId);
    return isVisible && !isNamed ? screenSite : null;
  }

  private isExcluded({ site, point }: ScreenSite, others: readonly ScreenSite[]): boolean {
    const ratio = this.layout.previousVariants.has(site.key) ? KEPT_EXCLUSION_RATIO : 1;
    const maxRadius =
      site.population > MAX_SUBURB_POPULATION
        ? EXCLUSION_RADIUS_POINTS.min
        : EXCLUSION_RADIUS_POINTS.max;
    return others.some(other => {
      const distance = other.point.distanceTo(point) / ratio;
      return (
        distance < maxRadius &&
        distance <
          Math.max(
            EXCLUSION_RADIUS_POINTS.min,
            URBAN_KM_PER_ROOT_POPULATION * Math.sqrt(other.site.population) * this.pointsPerKm,
          )
      );
    });
  }
}
