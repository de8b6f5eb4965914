import type { Atm } from '@wallet/api';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-services.ts';
import type { Coordinates, MapViewProps } from '../../device/map-services.ts';
import { Circle } from '../../ui/Circle.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { usePosition } from './queries.ts';

/** About one kilometer. */
const MIN_SPAN_DEGREES = 0.01;
/** Leaves a margin around the outermost points. */
const SPAN_FACTOR = 2;

function measureAxis(degrees: number[]): [center: number, span: number] {
  const [min, max] = [Math.min(...degrees), Math.max(...degrees)];
  return [(min + max) / 2, Math.max((max - min) * SPAN_FACTOR, MIN_SPAN_DEGREES)];
}

function computeRegion(points: Coordinates[]): MapViewProps['region'] {
  const [lat, latSpan] = measureAxis(points.map((point) => point.lat));
  const [lng, lngSpan] = measureAxis(points.map((point) => point.lng));
  return { lat, lng, latSpan, lngSpan };
}

function AtmMarker({ cashAvailable }: Pick<Atm, 'cashAvailable'>): ReactNode {
  return (
    <Circle size={44} color="background">
      <Circle size={38} color={cashAvailable ? 'primary' : 'textMuted'}>
        <Icon icon={Banknote} color="onPrimary" />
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
  const markers = atms.map((atm) => ({
    ...atm,
    label: atm.name,
    icon: <AtmMarker cashAvailable={atm.cashAvailable} />,
    onPress: (): void => onSelect?.(atm),
  }));
  return (
    <MapView
      region={computeRegion(focusPoints)}
      markers={markers}
      userPosition={position}
      coveredHeight={coveredHeight}
    />
  );
}
