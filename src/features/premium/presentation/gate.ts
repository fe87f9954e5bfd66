import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import moment from 'moment';
import { useStore } from 'zustand';

import { useClock } from '@/core/hooks/use-clock';
import { t } from '@/core/l10n';
import { notify } from '@/core/notify';
import { perApp } from '@/core/services/per-app';
import type { Services } from '@/core/services/services';
import { useServices } from '@/core/services/services-context';
import { DAY } from '@contract/uk-time';

import {
  currentAccess,
  entitlementOf,
  recordUse,
} from '../data/entitlement-store';
import {
  accessAt,
  passOf,
  TRIAL_DAYS,
  type Access,
} from '../domain/entitlement';

type Wish = () => void;

interface Gate {
  /** Does a premium thing: at once, by starting the trial, or after the paywall. */
  enter: (wish: Wish) => void;
  /** What the user was doing when the paywall opened. Forgotten once taken. */
  takeWish: () => Wish | null;
}

export function startTrial(services: Services): void {
  const now = Date.now();
  recordUse(services, now);
  // Not a railway time, so it follows the device's own clock and habit.
  const clock =
    getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm';
  const end = moment(now + TRIAL_DAYS * DAY).format(`D MMMM, ${clock},`);
  notify(t('premium.trialStarted', { end }));
}

export const gateOf = perApp((services): Gate => {
  let waiting: Wish | null = null;
  return {
    enter(wish) {
      const access = currentAccess(services);
      if (access === 'lapsed') {
        waiting = wish;
        router.navigate('/paywall');
        return;
      }
      if (access === 'trialUnused') startTrial(services);
      wish();
    },
    takeWish() {
      const wish = waiting;
      waiting = null;
      return wish;
    },
  };
});

export function useGate(): Gate['enter'] {
  return gateOf(useServices()).enter;
}

/** Follows the clock too, so a trial that ends takes effect at once. */
export function useAccess(): Access {
  const pass = passOf(useStore(entitlementOf(useServices())));
  return useClock((now) => accessAt(pass, now));
}
