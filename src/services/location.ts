import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Asks for permission if it must. Null when that is denied, or when the device cannot tell where it is. */
export async function locateDevice(): Promise<Coordinates | null> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
