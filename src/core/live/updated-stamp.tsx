import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FadePressable } from '../components/fade-pressable';
import { Icon, type IconName } from '../components/icon';
import { Text } from '../components/text';
import { useClock } from '../hooks/use-clock';
import { t } from '../l10n';
import { space, type Color } from '../theme';
import { useWidthBand } from '../theme/use-width-band';
import type { Dated } from './feed';
import { formatUpdatedTime } from './format-updated-time';
import type { FeedView } from './use-feed';

export interface Lead {
  icon: IconName;
  color: Color;
  text: string;
}

interface Props {
  view: FeedView<Dated>;
  /** What the line starts with while the data is live. */
  lead?: Lead | null;
  style?: StyleProp<ViewStyle>;
}

function warningOf({ reply, live, failure }: Props['view']): Lead | null {
  if (!reply || live) return null;
  return failure?.kind === 'offline'
    ? { icon: 'cloud-offline-outline', color: 'late', text: t('live.offline') }
    : { icon: 'time-outline', color: 'late', text: t('live.notLive') };
}

/** "Updated hh:mm", which warns when the data is not live and refreshes on a tap. */
export function UpdatedStamp({ view, lead, style }: Props): ReactNode {
  const fetchedAt = view.reply?.fetchedAt;
  const updated = useClock((now) =>
    fetchedAt ? formatUpdatedTime(fetchedAt, now) : null,
  );
  // A watch has room for the time alone; the icon and the label say the rest.
  const isWatch = useWidthBand() === 'watch';
  const warning = warningOf(view);
  const start = warning ?? lead;
  const stamp = [start?.text, updated].filter(Boolean).join(' · ');

  // Holds its place, so that nothing moves when the first reply comes.
  if (!stamp) return <View style={[styles.target, style]} />;
  return (
    <FadePressable
      aria-label={t('live.refresh', { stamp })}
      onPress={view.refresh}
      style={[styles.target, style]}
    >
      <View style={[styles.line, isWatch && styles.centred]}>
        {start && <Icon name={start.icon} size={13} color={start.color} />}
        <Text
          size={13}
          strong={warning !== null}
          color={warning ? 'late' : 'hint'}
          style={styles.words}
        >
          {isWatch ? updated : stamp}
        </Text>
      </View>
    </FadePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.target, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  centred: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
