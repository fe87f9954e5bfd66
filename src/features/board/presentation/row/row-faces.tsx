import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';

import type { Row } from '../row-notes';
import { placeOf } from '../wording';
import {
  NoteLines,
  OperatorAndNotes,
  PlaceCell,
  PlatformCell,
  StatusAndOperator,
  StatusCell,
  TimeCell,
} from './row-cells';
import { columns, type RowLayout } from './row-layout';

interface Props {
  row: Row;
}

function StackedFace({ row }: Props): ReactNode {
  return (
    <View style={styles.grow}>
      <View style={styles.line}>
        <TimeCell row={row} size={20} width={columns.time} />
        <PlatformCell row={row} size={30} />
      </View>
      <PlaceCell row={row} size={18} />
      <StatusAndOperator row={row} />
      <NoteLines row={row} />
    </View>
  );
}

function CompactFace({
  row,
  nameSize = 20,
}: Props & { nameSize?: number }): ReactNode {
  return (
    <>
      <TimeCell row={row} size={20} width={columns.time} />
      <View style={styles.grow}>
        <View style={styles.line}>
          <View style={styles.place}>
            <PlaceCell row={row} size={nameSize} />
            <StatusAndOperator row={row} />
          </View>
          <PlatformCell row={row} size={30} />
        </View>
        <NoteLines row={row} />
      </View>
    </>
  );
}

// At the default size, a word this long would be split across lines.
const LONG_WORD = /\w{13}/;

function NarrowFace({ row }: Props): ReactNode {
  const hasLongWord = LONG_WORD.test(placeOf(row.service, row.type));
  return <CompactFace row={row} nameSize={hasLongWord ? 17 : undefined} />;
}

function ConcourseFace({ row }: Props): ReactNode {
  const scale = useTextScale();
  return (
    <>
      <TimeCell row={row} size={26} width={columns.concourseTime} />
      <View style={styles.place}>
        <PlaceCell row={row} size={26} />
        <OperatorAndNotes row={row} />
      </View>
      <View style={[styles.status, { width: columns.status * scale }]}>
        <StatusCell row={row} size={20} />
      </View>
      <View style={[styles.end, { width: columns.concoursePlatform * scale }]}>
        <PlatformCell row={row} size={30} />
      </View>
    </>
  );
}

export const rowFaces: Record<RowLayout, (props: Props) => ReactNode> = {
  stacked: StackedFace,
  narrow: NarrowFace,
  compact: CompactFace,
  concourse: ConcourseFace,
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between' },
  grow: { flex: 1 },
  place: { flex: 1, paddingRight: space.small },
  status: { paddingTop: space.tiny },
  end: { alignItems: 'flex-end' },
});
