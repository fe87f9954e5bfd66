import { useState, type ReactNode } from 'react';

import { colors } from '@/core/theme';

import { DeviceFrame } from './device-frame';
import { SystemSearch } from './system-search';

export const DEVICES_PATH = '/devices';

const STYLES = `
  main { display: flex; flex: 1; flex-wrap: wrap; gap: 24px; padding: 0 24px 24px;
    overflow: auto; background: #1c1c1e; color: white; font: 15px system-ui; }
  h2 { font-size: 15px; color: ${colors.hint}; }
  h2::first-letter { text-transform: uppercase; }
  iframe, button, input, small { display: block; }
  iframe { border: 6px solid black; border-radius: 24px; }
  button, input { box-sizing: border-box; width: 220px; margin-top: 8px; padding: 10px;
    border: 0; border-radius: 12px; background: ${colors.fill}; color: inherit;
    font: 13px system-ui; text-align: left; }
  button:disabled, small { color: ${colors.hint}; }
`;

/** One person's phone, tablet and watch. It is shown only in a browser. */
export function DevicesPage(): ReactNode {
  const [isRound, setIsRound] = useState(true);
  const watch = isRound
    ? { width: 208, height: 208, borderRadius: '50%' }
    : { width: 208, height: 248, borderRadius: 48 };
  return (
    <main>
      <style>{STYLES}</style>
      <DeviceFrame name="phone" shape={{ width: 390, height: 760 }} />
      <div>
        <DeviceFrame name="watch" shape={watch} />
        <button onClick={() => setIsRound(!isRound)}>
          Make the watch {isRound ? 'square' : 'round'}
        </button>
        <SystemSearch />
      </div>
      <DeviceFrame name="tablet" shape={{ width: 1024, height: 760 }} />
    </main>
  );
}
