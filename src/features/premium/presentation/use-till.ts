import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/core/services/services-context';

import { tillOf, type Till, type TillState } from './till';

/** The till, for a screen that shows prices. */
export function useTill(): Till & TillState {
  const till = tillOf(useServices());
  useEffect(() => till.loadPrices(), [till]);
  return { ...till, ...useStore(till.store) };
}
