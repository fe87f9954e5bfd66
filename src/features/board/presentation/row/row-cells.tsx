import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Marquee } from '@/core/components/marquee';
import { SignText } from '@/core/components/sign-text';
import { space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';
import { formatClock } from '@/core/time';

import { getOperatorName } from '../../domain/feed-wording';
import { allNotes, type Note, type Row } from '../row-notes';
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

/** Two text elements, so that the operator wraps to the next line as a whole. */
export function StatusAndOperator({ row }: Props): ReactNode {
  const operator = getOperatorName(row.service.operator);
  return (
    <View style={styles.wrappingLine}>
      <SignText tone="dimAmber">
        <StatusCell row={row} />
        {operator && ' •'}
      </SignText>
      <SignText tone="dimAmber" style={styles.shrinkable}>
        {operator}
      </SignText>
    </View>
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

function CallingAtLine({ text }: { text: string }): ReactNode {
  return (
    <Marquee>
      {/* The space reserves the line's height while `text` is loading. */}
      <SignText tone="dimAmber">{text || ' '}</SignText>
    </Marquee>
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
      {row.callingAt !== undefined && <CallingAtLine text={row.callingAt} />}
    </>
  );
}

/** The operator, notes and calling points on one line, for a wide row. */
export function OperatorAndNotes({ row }: Props): ReactNode {
  const operator: Note = {
    text: getOperatorName(row.service.operator),
    tone: 'dimAmber',
  };
  const parts = [operator, ...allNotes(row)].filter(({ text }) => text !== '');
  return (
    <View style={styles.wrappingLine}>
      {parts.map(({ text, tone }, index) => (
        <SignText key={text} tone={tone} style={styles.shrinkable}>
          {index < parts.length - 1 || row.callingAt ? `${text} •` : text}
        </SignText>
      ))}
      {row.callingAt !== undefined && (
        <View style={styles.callingAt}>
          <CallingAtLine text={row.callingAt} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.tiny,
  },
  shrinkable: { flexShrink: 1 },
  callingAt: { flexBasis: 160, flexGrow: 1, flexShrink: 1 },
});
