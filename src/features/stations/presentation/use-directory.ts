import { useStore } from 'zustand';

import { useServices } from '@/core/services/services-context';

import { stationListOf } from '../data/station-list';
import type { Directory } from '../domain/directory';

export function useDirectory(): Directory {
  return useStore(stationListOf(useServices()).directory);
}
