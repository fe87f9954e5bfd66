import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { LiveContext, SignText } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { colors, radii, space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';
import { formatClock } from '@/core/time';
import {
  spokenNote,
  urgentNotes,
  type Row,
} from '@/features/board/presentation/row-notes';
import { PlatformCell } from '@/features/board/presentation/row/row-cells';
import {
  placeOf,
  sentence,
  spokenRow,
  statusText,
  statusTone,
} from '@/features/board/presentation/wording';

import { shortName } from '../domain/short-name';
import { SIDE_INSET } from './watch-face';

const LETTER_WIDTH = 9;
const PLATFORM_AND_PADDING = 48;
// With less room, "08:04 Exp 08:14" needs the row's whole width.
const TALL_PLATFORM_FROM = 178;

interface Props {
  row: Row;
  onPress?: () => void;
}

export function WatchRow({ row, onPress }: Props): ReactNode {
  const { service, type } = row;
  const { width } = useWindowDimensions();
  const rowWidth = (width * (1 - 2 * SIDE_INSET)) / useTextScale();
  const maxNameLength = Math.floor(
    (rowWidth - PLATFORM_AND_PADDING) / LETTER_WIDTH,
  );
  const isTall = rowWidth >= TALL_PLATFORM_FROM;
  const name = shortName(placeOf(service, type), maxNameLength);
  // Such a word is truncated, because wrapping would split it.
  const hasOverlongWord = name
    .split(/[ -]/)
    .some((word) => word.length > maxNameLength);
  const notes = urgentNotes(row);
  const tone = statusTone(service);
  const spoken = sentence(
    spokenRow(service, type),
    ...notes.map(spokenNote),
    !use(LiveContext) && t('spoken.notLive'),
  );

  const timing = (
    <View style={styles.timing}>
      <SignText size={14}>{formatClock(service.scheduled)}</SignText>
      <SignText size={14} tone={tone === 'amber' ? 'dimAmber' : tone}>
        {statusText(service, type)}
      </SignText>
    </View>
  );
  const Frame = onPress ? FadePressable : View;

  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'heading'}
      aria-label={spoken}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <SignText numberOfLines={hasOverlongWord ? 1 : undefined}>
            {name}
          </SignText>
          {isTall && timing}
        </View>
        <PlatformCell row={row} size={isTall ? 26 : 20} />
      </View>
      {!isTall && timing}
      {notes.map((note) => (
        <SignText key={note.text} size={14} tone={note.tone}>
          {note.text}
        </SignText>
      ))}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: space.target,
    paddingVertical: space.tiny,
    paddingHorizontal: 6,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  words: { flex: 1 },
  timing: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
