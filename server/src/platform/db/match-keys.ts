import { matchKey } from '@shoal/core/rules/text';

// Text that is compared or sorted is stored twice: as it was typed, and as its match key.

export function cityColumns(city: string): { city: string; city_key: string } {
  return { city, city_key: matchKey(city) };
}

export function nameColumns(name: string): { name: string; name_key: string } {
  return { name, name_key: matchKey(name) };
}

export function displayNameColumns(name: string): { display_name: string; name_key: string } {
  return { display_name: name, name_key: matchKey(name) };
}
