import type { Station } from '@contract/replies';
import { bundledStations } from '@contract/stations';

import { chooseName } from './choose-name';

/**
 * Our stations under their latest names. Nothing is added, since the provider
 * gives no coordinates and lists bus stops, and nothing is removed, since its
 * list can lack a station that has just opened.
 */
export function mergeStations(names: Map<string, string>): Station[] {
  return bundledStations.map((station) => ({
    ...station,
    name: chooseName(station.crs, names.get(station.feedId) ?? station.name),
  }));
}
