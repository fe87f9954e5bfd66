import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Marquee } from '@/core/components/marquee';
import { SignText } from '@/core/components/sign-text';
import { useTextScale } from '@/core/theme/appearance';
import { formatClock } from '@/core/time';

import { shortOperator } from '../../domain/feed-wording';
import { allNotes, type Row } from '../row-notes';
import { placeOf, platformText, statusText, statusTone } from '../wording';
import { Countdown } from './countdown';

interface Props {
  row: Row;
  size?: number;
}

export function TimeCell(props: Props & { width: number }): ReactNode {
  const { service, isEarlier } = props.row;
  return (
    <View style={{ width: props.width * useTextScale() }}>
      <SignText size={props.size} tone={isEarlier ? 'dimAmber' : 'amber'}>
        {formatClock(service.scheduled)}
      </SignText>
      {!isEarlier && <Countdown service={service} />}
    </View>
  );
}

export function PlaceCell({ row, size }: Props): ReactNode {
  const { service, type, isEarlier } = row;
  return (
    <>
      <SignText size={size} tone={isEarlier ? 'dimAmber' : 'amber'}>
        {placeOf(service, type)}
      </SignText>
      {type === 'departures' && service.via !== undefined && (
        <SignText tone="dimAmber">{service.via}</SignText>
      )}
    </>
  );
}

export function StatusCell({ row, size }: Props): ReactNode {
  return (
    <SignText size={size} tone={statusTone(row.service)}>
      {statusText(row.service, row.type)}
    </SignText>
  );
}

export function StatusAndOperator({ row }: Props): ReactNode {
  const operator = shortOperator(row.service.operator);
  return (
    <SignText tone="dimAmber">
      <StatusCell row={row} />
      {operator && ` • ${operator}`}
    </SignText>
  );
}

export function PlatformCell({ row, size }: Props): ReactNode {
  const usual = row.isEarlier ? 'dimAmber' : 'amber';
  return (
    <SignText size={size} tone={row.previousPlatform ? 'attention' : usual}>
      {platformText(row.service)}
    </SignText>
  );
}

export function NoteLines({ row }: Props): ReactNode {
  return (
    <>
      {allNotes(row).map(({ text, tone }) => (
        <SignText key={text} tone={tone}>
          {text}
        </SignText>
      ))}
      {row.callingAt !== undefined && (
        <Marquee>
          {/* A blank holds the line open until the stops arrive. */}
          <SignText tone="dimAmber">{row.callingAt || ' '}</SignText>
        </Marquee>
      )}
    </>
  );
}
