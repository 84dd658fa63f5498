import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Destination, SystemApps } from '../services';

function buildAppleMapsUrl({ label, position }: Destination): string {
  const address = position ? `${position.lat},${position.lng}` : encodeURIComponent(label);
  return `https://maps.apple.com/?daddr=${address}`;
}

function buildGeoUrl({ label, position }: Destination): string {
  // Parentheses delimit `label` in a geo: URL, and encodeURIComponent does not escape them.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  const query = position ? `${position.lat},${position.lng}(${encodedLabel})` : encodedLabel;
  return `geo:0,0?q=${query}`;
}

export const expoSystemApps: SystemApps = {
  buildDirectionsUrl: Platform.OS === 'android' ? buildGeoUrl : buildAppleMapsUrl,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
