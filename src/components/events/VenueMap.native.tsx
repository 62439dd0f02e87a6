import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useAccent } from '@/hooks/ui/accent';
import type { Coordinates } from '@/services/location';

const REGION_SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

export function VenueMap({ lat, lng }: Coordinates): ReactElement | null {
  const accent = useAccent();
  // On Android, mounting `MapView` crashes a build that has no Google Maps API key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey) return null;
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <View
      accessible
      role="img"
      aria-label="Map of the venue"
      pointerEvents="none"
      className="h-44 overflow-hidden rounded-xl"
    >
      <MapView
        liteMode
        toolbarEnabled={false}
        userInterfaceStyle="dark"
        region={{ ...coordinate, ...REGION_SPAN }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} pinColor={accent.fill} />
      </MapView>
    </View>
  );
}
