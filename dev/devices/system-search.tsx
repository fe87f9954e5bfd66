import { useState, type ReactNode } from 'react';

import type { SearchEntry } from '@/core/services/device-links';
import { matchesText } from '@/features/stations/domain/search/station-search';

import { mailbox } from '../stand-ins/mailbox';
import { useMailbox } from './use-mailbox';

/** Stands in for Spotlight, over what the phone has indexed. */
export function SystemSearch(): ReactNode {
  const [typed, setTyped] = useState('');
  const groups = [useMailbox('index.favourites'), useMailbox('index.stations')];
  const found = groups
    .flatMap((json): SearchEntry[] => (typed && json ? JSON.parse(json) : []))
    .filter(({ title }) => matchesText(typed, title));
  return (
    <section aria-label="System search">
      <h2>System search</h2>
      <input
        aria-label="Search the phone"
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
      />
      {found.slice(0, 6).map(({ title, subtitle, link }) => (
        <button
          key={subtitle}
          onClick={() => mailbox('search.phone').post(link)}
        >
          {title} <small>{subtitle}</small>
        </button>
      ))}
      {typed && found.length === 0 && <p>Nothing found</p>}
    </section>
  );
}
