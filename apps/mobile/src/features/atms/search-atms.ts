import type { Atm } from '@wallet/api';
import { normalizeForSearch } from '@wallet/domain';
import getDistanceMeters from 'haversine-distance';
import type { Coordinates } from '../../device/map-services.ts';

/** Returns the ATMs whose name and address have every word of `searchText`, by distance or else by name. */
export function searchAtms(atms: Atm[], searchText: string, position: Coordinates | undefined): Atm[] {
  const words = normalizeForSearch(searchText).split(/[ ,]+/);
  return atms
    .map((atm) => ({
      atm,
      text: normalizeForSearch(`${atm.name} ${atm.address}`),
      distanceMeters: position ? getDistanceMeters(position, atm) : 0,
    }))
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((first, second) => first.distanceMeters - second.distanceMeters || (first.text < second.text ? -1 : 1))
    .map(({ atm }) => atm);
}
