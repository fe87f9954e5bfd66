import type { Feed } from './feed';

const FEEDS_KEPT = 16;

/**
 * Gives each key its own feed, so that a slow reply can land only on what it
 * was asked for. The least recently used are let go.
 */
export function createFeedPool<Reply>(): (
  key: string,
  create: () => Feed<Reply>,
) => Feed<Reply> {
  const feeds = new Map<string, Feed<Reply>>();
  return (key, create) => {
    const feed = feeds.get(key) ?? create();
    feeds.delete(key);
    for (const [oldKey, old] of feeds) {
      if (feeds.size >= FEEDS_KEPT && !old.isWatched()) feeds.delete(oldKey);
    }
    feeds.set(key, feed);
    return feed;
  };
}
