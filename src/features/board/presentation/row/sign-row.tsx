import equal from 'fast-deep-equal';
import { memo, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { LiveContext } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { colors, radii } from '@/core/theme';
import type { Service } from '@contract/replies';

import { getOperatorName } from '../../domain/feed-wording';
import { allNotes, spokenNote, type Row } from '../row-notes';
import { sentence, spokenRow } from '../wording';
import { rowFaces } from './row-faces';
import { ROW_GAP, ROW_MARGIN, type RowLayout } from './row-layout';

interface Props {
  row: Row;
  layout: RowLayout;
  selected: boolean;
  onPress: (service: Service) => void;
}

function SignRowView({ row, layout, selected, onPress }: Props): ReactNode {
  const { service, type } = row;
  const Face = rowFaces[layout];
  const spoken = sentence(
    spokenRow(service, type),
    getOperatorName(service.operator),
    type === 'departures' && service.via,
    ...allNotes(row).map(spokenNote),
    !use(LiveContext) && t('spoken.notLive'),
  );
  return (
    <FadePressable
      aria-label={spoken}
      onPress={() => onPress(service)}
      style={[styles.row, selected && styles.selected]}
    >
      <Face row={row} />
    </FadePressable>
  );
}

/** One train. Compared by value, so that a refresh redraws only what changed. */
export const SignRow = memo(SignRowView, equal);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: ROW_MARGIN,
    marginBottom: ROW_GAP,
    padding: 6,
    borderWidth: 2,
    borderColor: colors.row,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  selected: { borderColor: colors.amber },
});
