import type { CSSProperties, ReactNode } from 'react';

import { mailbox, type DeviceName } from '../stand-ins/mailbox';
import { useMailbox } from './use-mailbox';

// A watch can send a handoff but not receive one.
const RECEIVERS = ['phone', 'tablet'] as const;

interface Props {
  name: DeviceName;
  shape: CSSProperties;
}

/** The real app in a window of its own, with buttons that stand in for Handoff. */
export function DeviceFrame({ name, shape }: Props): ReactNode {
  const link = useMailbox(`activity.${name}`);
  return (
    <section aria-label={name}>
      <h2>{name}</h2>
      <iframe name={name} title={name} src="/" style={shape} />
      {RECEIVERS.filter((other) => other !== name).map((other) => (
        <button
          key={other}
          disabled={!link}
          onClick={() => mailbox(`handoff.${other}`).post(link)}
        >
          Hand off from {name} to {other}
        </button>
      ))}
    </section>
  );
}
