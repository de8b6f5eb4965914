import Constants from 'expo-constants';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import type { MapsService, MapViewProps } from '../map-services.ts';

const DIRECTIONS_URL =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'https://www.google.com/maps/dir/?api=1&destination=';

function MapView({
  region: { lat, lng, latSpan, lngSpan },
  markers,
  userPosition,
  coveredHeight = 0,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, latSpan, lng, lngSpan],
  );
  // The map moves only when the region's values change, so a render does not undo the user's panning.
  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(region);
    }
  }, [isReady, region]);

  return (
    <NativeMapView
      ref={mapRef}
      initialRegion={region}
      onMapReady={() => setIsReady(true)}
      showsUserLocation={userPosition !== undefined}
      mapPadding={{ top: 0, right: 0, bottom: coveredHeight, left: 0 }}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          {marker.icon}
        </Marker>
      ))}
    </NativeMapView>
  );
}

export const maps: MapsService = {
  // Android's map is Google's, which cannot start without an API key.
  MapView: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true ? MapView : null,
  openDirections: ({ lat, lng }) => Linking.openURL(`${DIRECTIONS_URL}${lat},${lng}`),
};
