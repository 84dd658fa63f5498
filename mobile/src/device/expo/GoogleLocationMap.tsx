import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { PALETTES } from '@/theme/tokens';

import type { LocationMapProps } from '../services';

const LOAD_TIMEOUT_MS = 10_000;
const REGION_SPAN = { latitudeDelta: 0.006, longitudeDelta: 0.006 };

export function hasMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
}

export function GoogleLocationMap({ position, onError }: LocationMapProps): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  const reportTimeout = useEffectEvent(onError);
  const coordinate = { latitude: position.lat, longitude: position.lng };

  // MapView has no error event, so a load timeout is the only way to detect a failure.
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, ...REGION_SPAN }}
      liteMode
      toolbarEnabled={false}
      onMapLoaded={() => setIsLoaded(true)}
    >
      <Marker coordinate={coordinate} pinColor={PALETTES.light.accent} />
    </MapView>
  );
}
