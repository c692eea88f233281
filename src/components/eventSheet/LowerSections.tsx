import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { EventHistorySection } from '@/components/history/EventHistorySection';
import { AftershockSection } from '@/components/sequence/AftershockSection';
import { useSheetState } from '@/components/ui/sheetState';
import type { TownShaking } from '@/domain/impact/mainTowns';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';

import { AboutFigures } from './details/AboutFigures';
import { DetailsSection } from './details/DetailsSection';
import { ImpactSection } from './impact/ImpactSection';
import { BoundarySection, MechanismSection } from './mechanism/MechanismSection';
import { ProductStatus } from './ProductStatus';
import type { EventSectionProps } from './SheetSection';

interface LastSectionsProps extends EventSectionProps {
  displayedEvent: QuakeEvent;
  onEventPress: (event: QuakeEvent) => void;
}

/**
 * While they would start below the half sheet, they mount only when it is dragged or expanded. Their
 * archive downloads therefore do not compete with the ShakeMap's on a slow connection.
 */
function LastSections({
  event,
  displayedEvent,
  details,
  onEventPress,
}: LastSectionsProps): ReactElement {
  const hasDragged = useSheetState(state => state.hasDragged);
  const hasExpanded = useSheetState(state => state.hasExpanded);
  const { halfHeight } = useSheetLayout();
  const placeholder = useRef<ComponentRef<typeof View>>(null);
  const [isWithinHalfSheet, setIsWithinHalfSheet] = useState(false);
  const isMounted = useDeferredValue(isWithinHalfSheet || hasDragged || hasExpanded);

  // `event` and `details` determine the height of the sections above.
  useEffect(() => {
    const isBelowHalfSheet = (placeholder.current?.offsetTop ?? 0) > halfHeight;
    if (!isMounted && !isBelowHalfSheet) {
      setIsWithinHalfSheet(true);
    }
  }, [isMounted, halfHeight, event, details]);

  if (!isMounted) {
    return <View ref={placeholder} />;
  }
  return (
    <>
      <AftershockSection
        event={displayedEvent}
        forecast={details.forecast}
        onMainshockPress={onEventPress}
      />
      {/* It downloads a century of events. */}
      {hasExpanded && <EventHistorySection event={event} onEventPress={onEventPress} />}
      <MechanismSection event={event} details={details} />
      <DetailsSection event={event} displayedReport={displayedEvent} />
      <AboutFigures event={event} details={details} />
    </>
  );
}

/** The sections below "Shaking at your places". They mount after the opening render. */
export function LowerSections({
  mainTowns,
  ...props
}: LastSectionsProps & { mainTowns: readonly TownShaking[] }): ReactElement | null {
  const { event, details } = props;
  const hasOpened = useDeferredValue(true, false);
  if (!hasOpened) {
    return null;
  }
  return (
    <>
      <ProductStatus event={event} details={details} />
      <BoundarySection event={event} details={details} />
      <ImpactSection event={event} details={details} mainTowns={mainTowns} />
      <LastSections {...props} />
    </>
  );
}
