export type Unsubscribe = () => void;

/** The phone's end of the link to its watch and widgets. */
export interface CompanionLink {
  /** Replaces the snapshot that watch and widget read. May reject. */
  publishSnapshot(json: string): Promise<void>;
  /** Hears when a companion was first used, also if that was before now. */
  onFirstUse(listener: (usedAt: string) => void): Unsubscribe;
}

/** The watch's end of the link to its phone. */
export interface PhoneLink {
  /** Hears the latest snapshot, and each one after it. */
  onSnapshot(listener: (json: string) => void): Unsubscribe;
  /** Reaches the phone when it is next in range. May reject. */
  reportFirstUse(usedAt: string): Promise<void>;
}

/** A part of the system that opens the app on an `app://` link. */
export interface LinkSource {
  /** Hears each link, starting with the one that launched the app. */
  onLink(listener: (link: string) => void): Unsubscribe;
}

export interface Handoff extends LinkSource {
  /** Offers a place to the user's other devices; null withdraws it. */
  publish(activity: { title: string; link: string } | null): void;
}

export interface SearchEntry {
  title: string;
  subtitle: string;
  link: string;
}

export interface SystemSearch extends LinkSource {
  /** Makes these the group's only entries. May reject. */
  replace(
    group: 'stations' | 'favourites',
    entries: SearchEntry[],
  ): Promise<void>;
}
