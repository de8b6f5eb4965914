import type { ComponentType, ReactNode } from 'react';
import type { PermissionService } from './permission-service.ts';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService extends PermissionService {
  /** Rejects if the phone's location services are off. */
  getPosition: () => Promise<Coordinates>;
}

export interface MapViewProps {
  /** The center, and the degrees that must be visible around it. */
  region: Coordinates & { latSpan: number; lngSpan: number };
  markers: (Coordinates & { id: string; label: string; icon: ReactNode; onPress?: () => void })[];
  userPosition: Coordinates | undefined;
  /** How much of the bottom edge another view covers. The map's legal notice stays above it. */
  coveredHeight?: number;
}

export interface MapsService {
  /** Fills its parent. Null if this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  /** Opens the phone's maps app with a route to `destination`. */
  openDirections: (destination: Coordinates) => Promise<unknown>;
}
