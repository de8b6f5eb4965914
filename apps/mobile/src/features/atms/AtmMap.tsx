import type { Atm } from '@wallet/api';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-services.ts';
import type { Coordinates, MapViewProps } from '../../device/map-services.ts';
import { Circle } from '../../ui/Circle.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { usePosition } from './queries.ts';
import { useHasCashNow } from './use-atm-description.ts';

/** About one kilometer. */
const MIN_SPAN_DEGREES = 0.01;
/** Leaves a margin around the outermost points. The vertical one also clears the status bar. */
const SPAN_FACTORS = { lat: 2, lng: 1.4 };
/** In a region wider than a city, full markers would cover each other. */
const MAX_FULL_MARKER_SPAN_DEGREES = 0.5;

function measureAxis(points: Coordinates[], axis: keyof Coordinates): [center: number, span: number] {
  const degrees = points.map((point) => point[axis]);
  const [min, max] = [Math.min(...degrees), Math.max(...degrees)];
  return [(min + max) / 2, Math.max((max - min) * SPAN_FACTORS[axis], MIN_SPAN_DEGREES)];
}

function computeRegion(points: Coordinates[]): MapViewProps['region'] {
  const [lat, latSpan] = measureAxis(points, 'lat');
  const [lng, lngSpan] = measureAxis(points, 'lng');
  return { lat, lng, latSpan, lngSpan };
}

function AtmMarker({ atm, isDot }: { atm: Atm; isDot: boolean }): ReactNode {
  const hasCashNow = useHasCashNow(atm);
  return (
    <Circle size={isDot ? 20 : 44} color="background">
      <Circle size={isDot ? 14 : 38} color={hasCashNow ? 'primary' : 'textMuted'}>
        {!isDot && <Icon icon={Banknote} color="onPrimary" />}
      </Circle>
    </Circle>
  );
}

interface AtmMapProps extends Pick<MapViewProps, 'coveredHeight'> {
  atms: Atm[];
  /** The map zooms to show all of these. */
  focusPoints: Coordinates[];
  onSelect?: (atm: Atm) => void;
}

/** Fills its parent with a map that has a marker for each ATM. */
export function AtmMap({ atms, focusPoints, coveredHeight, onSelect }: AtmMapProps): ReactNode {
  const { MapView } = useDevice().maps;
  const { data: position } = usePosition();
  if (!MapView || focusPoints.length === 0) {
    return null;
  }
  const region = computeRegion(focusPoints);
  const markers = atms.map((atm) => ({
    ...atm,
    label: atm.name,
    icon: <AtmMarker atm={atm} isDot={region.lngSpan > MAX_FULL_MARKER_SPAN_DEGREES} />,
    onPress: (): void => onSelect?.(atm),
  }));
  return <MapView region={region} markers={markers} userPosition={position} coveredHeight={coveredHeight} />;
}
