import equal from 'fast-deep-equal';
import { memo, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { RoundIconProps } from '@/core/components/round-icon';
import { LiveContext } from '@/core/components/sign-text';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';
import { formatClock } from '@/core/time';
import { NO_PLATFORM } from '@/features/board/presentation/wording';

import type { Stop } from '../../domain/itinerary';
import type { Whereabouts } from '../../domain/whereabouts';
import { spokenStop, STATUS_COLORS, stopStatusText } from '../journey-wording';
import { Step } from './step';

interface Props extends Pick<ViewProps, 'onLayout'> {
  stop: Stop;
  /** Set when the train stands at this stop, or has just left it. */
  train: Whereabouts['kind'] | undefined;
  isBus: boolean;
}

const STACKED_FROM_SCALE = 1.3;

function iconOf({ stop, train, isBus }: Props): RoundIconProps {
  const { cancelled, state } = stop.point;
  if (cancelled) return { name: 'close', color: 'hint' };
  if (train === 'at') {
    return { name: isBus ? 'bus' : 'train', color: 'amber', solid: true };
  }
  if (state === 'passed') return { name: 'checkmark', color: 'primary' };
  const isNext = state === 'current';
  return {
    name: stop.isFilter ? 'flag' : 'location',
    color: isNext || stop.isFilter || stop.isOwn ? 'primary' : 'hint',
    solid: isNext,
  };
}

function getCurrentStopLabel({ stop, train }: Props): string {
  if (train === 'at') return t('journey.hereNow');
  return t(stop.isOrigin ? 'journey.startsHere' : 'journey.nextStop');
}

function StopStepView(props: Props): ReactNode {
  const { stop, train, isBus, onLayout } = props;
  const { point, minutesToNext } = stop;
  const live = use(LiveContext);
  const isStacked = useTextScale() >= STACKED_FROM_SCALE;
  const isPassed = point.state === 'passed' && !point.cancelled;
  const color = live && !isPassed && !point.cancelled ? 'text' : 'hint';
  const roles = [
    point.state === 'current' && getCurrentStopLabel(props),
    stop.isFilter && t('journey.yourStop'),
  ];
  const platform =
    !isBus &&
    !point.cancelled &&
    t('journey.platform', { platform: stop.platform ?? NO_PLATFORM });
  const track = point.state === 'passed' ? 'travelled' : 'ahead';

  return (
    <Step
      icon={iconOf(props)}
      track={minutesToNext === null ? 'none' : track}
      spoken={spokenStop(stop, ...roles)}
      onLayout={onLayout}
    >
      <View style={!isStacked && styles.line}>
        <View style={!isStacked && styles.place}>
          <Text strong size={isStacked ? 15 : 17} color={color}>
            {point.name}
          </Text>
          <Text size={13} color="hint">
            {[...roles, platform].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={!isStacked && styles.times}>
          <Text strong color={color}>
            {formatClock(stop.scheduled)}
          </Text>
          <Text
            size={13}
            color={live ? STATUS_COLORS[stop.status.kind] : 'stale'}
          >
            {stopStatusText(stop)}
          </Text>
        </View>
      </View>
      {minutesToNext !== null && train !== 'between' && (
        <Text size={13} color="hint" style={styles.leg}>
          {t('journey.leg', { minutes: minutesToNext })}
        </Text>
      )}
    </Step>
  );
}

export const StopStep = memo(StopStepView, equal);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.small },
  place: { flex: 1 },
  times: { alignItems: 'flex-end' },
  leg: { paddingTop: space.small },
});
