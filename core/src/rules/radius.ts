import { matchKey } from './text';

export const EARTH_RADIUS_KM = 6371;
export const LARGEST_RADIUS_KM = 200;
export const REACH_STEP = 5;

interface Point {
  lat: number;
  lng: number;
}

interface Circle extends Point {
  city: string;
  radius_km: number;
}

interface Resident {
  city: string;
  lat: number | null;
  lng: number | null;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

export function distanceKm(from: Point, to: Point): number {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const chord = Math.sqrt(haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng));
  // Rounding can take two opposite points a hair past 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord));
}

/** Decides who is told of an event and whose calendar shows it. */
export function isInRadius({ city, lat, lng }: Resident, circle: Circle): boolean {
  if (lat === null || lng === null) return matchKey(city) === matchKey(circle.city);
  return distanceKm({ lat, lng }, circle) <= circle.radius_km;
}

/** What staff may know of how many live in a circle. Null stands for "fewer than 5". */
export function roundReach(members: number): number | null {
  return members < REACH_STEP ? null : Math.round(members / REACH_STEP) * REACH_STEP;
}
