import { useEffect } from 'react';

import { t } from '@/core/l10n';
import { useFeed, type FeedView } from '@/core/live/use-feed';
import { notify } from '@/core/notify';
import { useServices } from '@/core/services/services-context';
import type { Service, ServiceReply } from '@contract/replies';

import { journeyFeedsOf } from '../data/journey-feeds';
import { trainHere, type Subject } from '../domain/train-here';

export interface JourneyView extends FeedView<ServiceReply> {
  /** The train at the user's station, known from the board before any reply. */
  here: Service | undefined;
}

/** Follows a train. `onGone` is told, with a notice, when the feed drops it. */
export function useJourney(subject: Subject, onGone?: () => void): JourneyView {
  const view = useFeed(journeyFeedsOf(useServices())(subject.train.serviceId));
  const isGone = view.failure?.kind === 'notFound';

  useEffect(() => {
    if (!isGone || !onGone) return;
    notify(t('journey.gone'));
    onGone();
  }, [isGone, onGone]);

  return {
    ...view,
    live: view.reply ? view.live : (subject.listing?.live ?? false),
    here: trainHere(subject, view.reply),
  };
}
