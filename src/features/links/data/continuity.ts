import type {
  Handoff,
  LinkSource,
  SystemSearch,
} from '@/core/services/device-links';
import { continuity, type LinkOrigin } from '@modules/continuity';

function linksFrom(origin: LinkOrigin): LinkSource['onLink'] {
  return (listener) => {
    const collect = (): void => {
      const link = continuity.takeLink(origin);
      if (link) listener(link);
    };
    const subscription = continuity.addListener('onLinkWaiting', collect);
    collect();
    return () => subscription.remove();
  };
}

/** Handoff between the user's Apple devices. */
export function createHandoff(): Handoff {
  return {
    onLink: linksFrom('handoff'),
    publish(activity) {
      void (activity
        ? continuity.offerActivity(activity.title, activity.link)
        : continuity.withdrawActivity());
    },
  };
}

/** Stations and favourites in Spotlight. */
export function createSpotlightSearch(): SystemSearch {
  let latest: Promise<void> = Promise.resolve();
  return {
    onLink: linksFrom('spotlight'),
    replace(group, entries) {
      // One at a time, or an older batch could restore a deleted favourite.
      const run = (): Promise<void> =>
        continuity.replaceEntries(group, entries);
      latest = latest.then(run, run);
      return latest;
    },
  };
}
