import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Icon } from '@/core/components/icon';
import { SignMessage } from '@/core/components/sign-message';
import { LiveContext } from '@/core/components/sign-text';
import { Text } from '@/core/components/text';
import { useEscape } from '@/core/hooks/use-escape';
import { t } from '@/core/l10n';
import { UpdatedStamp } from '@/core/live/updated-stamp';
import { explain } from '@/core/notify';
import { space } from '@/core/theme';
import type { Row } from '@/features/board/presentation/row-notes';
import { UnlitRows } from '@/features/board/presentation/row/unlit-rows';
import type { Subject } from '@/features/journey/domain/train-here';
import { useJourney } from '@/features/journey/presentation/use-journey';

import { WatchFace } from './watch-face';
import { WatchRow } from './watch-row';
import { WatchStops } from './watch-stops';

interface Props {
  subject: Subject;
  /** The train's row on the board, if it has one. */
  row: Row | undefined;
  onClose: () => void;
}

export function WatchDetail({ subject, row, onClose }: Props): ReactNode {
  const view = useJourney(subject, onClose);
  const { here, reply, failure } = view;
  useEscape(onClose);
  return (
    <WatchFace>
      <FadePressable onPress={onClose} style={styles.back}>
        <Icon name="chevron-back" size={16} />
        <Text strong size={15}>
          {t('common.back')}
        </Text>
      </FadePressable>
      {reply && !view.live && <UpdatedStamp view={view} />}
      <LiveContext value={view.live}>
        {here && (
          <WatchRow row={{ ...row, service: here, type: subject.board.type }} />
        )}
        {reply && <WatchStops subject={subject} journey={reply} />}
      </LiveContext>
      {!reply && (
        <View>
          {failure ? (
            <SignMessage
              title={explain(failure).title}
              action={{ label: t('common.tryAgain'), onPress: view.refresh }}
            />
          ) : (
            <UnlitRows count={1} />
          )}
        </View>
      )}
    </WatchFace>
  );
}

const styles = StyleSheet.create({
  // It reaches up over the clock, to be big enough for a finger.
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: space.target,
    marginTop: -22,
    paddingTop: 18,
    paddingRight: space.small,
  },
});
