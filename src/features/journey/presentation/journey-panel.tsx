import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Frosted } from '@/core/components/frosted';
import { Text } from '@/core/components/text';
import { useEscape } from '@/core/hooks/use-escape';
import { t } from '@/core/l10n';
import { radii, space } from '@/core/theme';

import type { Subject } from '../domain/train-here';
import { JourneyDetail } from './journey-detail';

interface Props {
  width: number;
  subject: Subject | null;
  /** Absent while the panel only follows the first train. */
  onClose?: () => void;
}

export function JourneyPanel({ width, subject, onClose }: Props): ReactNode {
  useEscape(() => onClose?.());
  return (
    <Frosted
      surface="sheet"
      role="region"
      aria-label={t('journey.title')}
      style={[styles.panel, { width }]}
    >
      {subject ? (
        <JourneyDetail
          key={subject.train.serviceId}
          subject={subject}
          Scroller={ScrollView}
          onGone={onClose}
        />
      ) : (
        <Text centred size={15} color="hint" style={styles.invitation}>
          {t('journey.choose')}
        </Text>
      )}
    </Frosted>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginVertical: space.gutter,
    marginRight: space.small,
    paddingTop: space.gutter,
    borderRadius: radii.sheet,
  },
  invitation: { margin: 'auto', padding: space.large },
});
