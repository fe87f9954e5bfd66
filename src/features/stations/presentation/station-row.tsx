import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import type { Station } from '@contract/replies';

interface Props extends Omit<ListRowProps, 'title'> {
  station: Station;
  /** Shown in bold where the name holds it. */
  typed?: string;
}

export function StationRow({ station, typed = '', ...row }: Props): ReactNode {
  const { name, crs } = station;
  const wanted = typed.trim().toLowerCase();
  const found = name.toLowerCase().indexOf(wanted);
  const [from, to] = found < 0 ? [0, 0] : [found, found + wanted.length];
  return (
    <ListRow
      {...row}
      divided
      icon={{ name: 'train', color: 'primary' }}
      title={
        <>
          {name.slice(0, from)}
          <Text strong>{name.slice(from, to)}</Text>
          {name.slice(to)}
          <Text color="hint">{` · ${crs}`}</Text>
        </>
      }
    />
  );
}
