import { offerSettings } from './permissions';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Offers the system settings only if an earlier denial prevents the prompt, not directly after the user declines it. */
async function requestLocationAccess(): Promise<boolean> {
  const { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } = await import('expo-location');
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (granted) return true;
  if (canAskAgain) return (await requestForegroundPermissionsAsync()).granted;
  await offerSettings('your location');
  return false;
}

/** Returns null if the permission is denied or the position is unavailable. */
export async function locateDevice(): Promise<Coordinates | null> {
  try {
    if (!(await requestLocationAccess())) return null;
    const { Accuracy, getCurrentPositionAsync } = await import('expo-location');
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
