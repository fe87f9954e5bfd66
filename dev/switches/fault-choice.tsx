import ky from 'ky';
import { useEffect, useState, type ReactNode } from 'react';

import { backendUrl } from '../backend-url';
import { faults, type Fault } from '../railway/fault';
import { Choice } from './choice';

const ROUTE = `${backendUrl}/dev/fault`;

// With the backend down, no fault shows as chosen.
function faultIn(reply: ReturnType<typeof ky>): Promise<Fault | undefined> {
  return reply.json<{ fault: Fault }>().then(
    ({ fault }) => fault,
    () => undefined,
  );
}

export function FaultChoice(): ReactNode {
  const [fault, setFault] = useState<Fault>();
  useEffect(() => void faultIn(ky.get(ROUTE)).then(setFault), []);
  return (
    <Choice
      title="Feed fault, once the backend’s cache runs out"
      options={faults}
      chosen={fault}
      onChoose={(next) => faultIn(ky.post(`${ROUTE}/${next}`)).then(setFault)}
    />
  );
}
