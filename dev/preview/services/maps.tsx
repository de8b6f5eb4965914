import type {
  Coordinates,
  LocationService,
  MapsService,
  MapViewProps,
} from '@wallet/mobile/src/device/map-services.ts';
import type { CSSProperties, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { createPermissionService } from './permissions.ts';

const SAN_SALVADOR_CENTER = { lat: 13.6966, lng: -89.1962 };

const PALETTES = {
  light: { ground: '#E9EDF4', street: '#FFFFFF', park: '#D2EAD8' },
  dark: { ground: '#1B2233', street: '#2C3550', park: '#16352B' },
};

const USER_DOT_STYLE: CSSProperties = {
  width: 14,
  height: 14,
  borderRadius: '50%',
  border: '3px solid white',
  background: '#1740E0',
  boxShadow: '0 0 0 14px rgb(63 99 240 / 20%)',
};

/** Stands in for the native map: the markers have their relative positions, over invented streets. */
function MapView({ region, markers, userPosition }: MapViewProps): ReactNode {
  const { ground, street, park } = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];

  function getPositionStyle({ lat, lng }: Coordinates): CSSProperties {
    return {
      position: 'absolute',
      left: `${50 + (100 * (lng - region.lng)) / region.lngSpan}%`,
      top: `${50 - (100 * (lat - region.lat)) / region.latSpan}%`,
      translate: '-50% -50%',
    };
  }

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'clip', background: ground }}>
      <svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice" stroke={street}>
        <path d="M262 96l104-6 4 80-92 12zM0 252l84 8 10 88-94 6z" fill={park} stroke="none" />
        <path d="M0 212l400-34M150 0l28 400M0 372l400-52" strokeWidth={14} />
        <path d="M0 112l400-34M0 292l400-36M58 0l42 400M244 0l40 400M338 180l24 220" strokeWidth={6} />
      </svg>
      {userPosition && <div style={{ ...getPositionStyle(userPosition), ...USER_DOT_STYLE }} />}
      {markers.map((marker) => (
        <button
          key={marker.id}
          aria-label={marker.label}
          onClick={marker.onPress}
          style={{ all: 'unset', cursor: 'pointer', ...getPositionStyle(marker) }}
        >
          {marker.icon}
        </button>
      ))}
    </div>
  );
}

export const maps: MapsService = {
  // An Android build without a Maps SDK key has no map.
  MapView: sessionStorage.getItem('map') === 'disabled' ? null : MapView,
  openDirections: ({ lat, lng }) =>
    Promise.resolve(window.alert(`A phone opens its maps app with a route to ${lat}, ${lng}.`)),
};

export const location: LocationService = {
  ...createPermissionService('location'),
  getPosition: () => Promise.resolve(SAN_SALVADOR_CENTER),
};
