import { useStore } from 'zustand';

import { useServices } from '@/core/services/services-context';

import { settingsOf, type Settings } from '../data/settings-store';

export function useSettings(): Settings {
  return useStore(settingsOf(useServices()));
}
