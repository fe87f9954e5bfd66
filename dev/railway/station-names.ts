import { bundledStations } from '@contract/stations';

/** Each station's name by its code. */
export const stationNames: ReadonlyMap<string, string> = new Map(
  bundledStations.map(({ crs, name }) => [crs, name]),
);

/** The reply to `GetStationList`. */
export const stationList = {
  version: '1',
  StationList: bundledStations.map(({ crs, name }) => ({ crs, Value: name })),
};
