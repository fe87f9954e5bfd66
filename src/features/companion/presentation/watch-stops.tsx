import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveContext } from '@/core/components/sign-text';
import { Text } from '@/core/components/text';
import { colors, space } from '@/core/theme';
import { formatClock } from '@/core/time';
import { buildItinerary, type Stop } from '@/features/journey/domain/itinerary';
import type { Subject } from '@/features/journey/domain/train-here';
import { whereabouts } from '@/features/journey/domain/whereabouts';
import {
  portionTitle,
  spokenStop,
  STATUS_COLORS,
  stopStatusText,
  whereaboutsText,
} from '@/features/journey/presentation/journey-wording';
import type { ServiceReply } from '@contract/replies';

import { shortName } from '../domain/short-name';

const LONGEST_NAME = 15;

function WatchStop({ stop }: { stop: Stop }): ReactNode {
  const live = use(LiveContext);
  const { point, status } = stop;
  const color = live ? 'text' : 'stale';
  const dot = live && point.state === 'current' ? colors.primary : colors.hint;
  return (
    <View accessible role="listitem" aria-label={spokenStop(stop)}>
      <View style={styles.stop}>
        <View style={[styles.dot, { backgroundColor: dot }]} />
        <Text size={13} color={color} numberOfLines={1} style={styles.name}>
          {shortName(point.name, LONGEST_NAME)}
        </Text>
        <Text
          size={13}
          color={live && status.kind === 'expected' ? 'late' : color}
        >
          {formatClock('time' in status ? status.time : stop.scheduled)}
        </Text>
      </View>
      {!('time' in status) && status.kind !== 'onTime' && (
        <Text
          size={12}
          color={live ? STATUS_COLORS[status.kind] : 'stale'}
          style={styles.caveat}
        >
          {stopStatusText(stop)}
        </Text>
      )}
    </View>
  );
}

interface Props {
  subject: Subject;
  journey: ServiceReply;
}

/** Where the train is, and the best known time at each stop still to come. */
export function WatchStops({ subject, journey }: Props): ReactNode {
  const live = use(LiveContext);
  const where = whereabouts(journey);
  const titles = [
    where && whereaboutsText(where),
    ...(journey.portions ?? []).map(portionTitle),
  ];
  return buildItinerary(subject, journey).map((stops, part) => (
    <View key={part} style={styles.part}>
      {titles[part] && (
        <Text strong size={13} color={live ? 'amber' : 'stale'}>
          {titles[part]}
        </Text>
      )}
      <View role="list" style={styles.stops}>
        {stops
          .filter((it) => it.point.state !== 'passed' || it === stops.at(-1))
          .map((stop, index) => (
            <WatchStop key={index} stop={stop} />
          ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  part: { gap: space.tiny, paddingHorizontal: 6, paddingTop: 2 },
  stops: { gap: space.tiny },
  stop: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  name: { flex: 1 },
  caveat: { textAlign: 'right' },
});
