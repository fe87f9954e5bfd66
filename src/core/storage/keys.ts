/** One key a concern, so that damage to one never reaches another. */
export const storageKeys = {
  boardCache: 'amberdue.boardCache.v1',
  entitlement: 'amberdue.entitlement.v1',
  favourites: 'amberdue.favourites.v1',
  phoneBackend: 'amberdue.phoneBackend.v1',
  searchIndex: 'amberdue.searchIndex.v1',
  settings: 'amberdue.settings.v1',
  snapshot: 'amberdue.snapshot.v1',
  stations: 'amberdue.stations.v1',
  tips: 'amberdue.tips.v1',
  widgetFirstUse: 'amberdue.widgetFirstUse.v1',
} as const;
