import type { ComponentType, ReactNode, Ref } from 'react';
import {
  StyleSheet,
  View,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

import { Banner } from '@/core/components/banner';
import { Shimmer } from '@/core/components/shimmer';
import { LiveContext } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { UpdatedStamp } from '@/core/live/updated-stamp';
import { explain } from '@/core/notify';
import { colors, radii, space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';

import type { Subject } from '../domain/train-here';
import { JourneyHeading } from './journey-heading';
import { Timeline } from './timeline/timeline';
import { useJourney, type JourneyView } from './use-journey';
import { useScrollToTrain } from './use-scroll-to-train';

export type Scroller = ComponentType<
  ScrollViewProps & { ref?: Ref<ScrollView> }
>;

interface Props {
  subject: Subject;
  Scroller: Scroller;
  /** Shows the placeholder even if the journey has loaded. */
  isTimelineDeferred?: boolean;
  onBack?: () => void;
  onGone?: () => void;
}

const HEADING_SCROLLS_FROM_SCALE = 1.3;

function TimelinePlaceholder({ view }: { view: JourneyView }): ReactNode {
  if (view.failure) {
    const retry = { label: t('common.tryAgain'), onPress: view.refresh };
    return (
      <Banner
        icon="cloud-offline-outline"
        {...explain(view.failure)}
        actions={[retry]}
      />
    );
  }
  return (
    <Shimmer label={t('journey.loading')} style={styles.placeholders}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.placeholder} />
      ))}
    </Shimmer>
  );
}

export function JourneyDetail(props: Props): ReactNode {
  const { subject, Scroller, isTimelineDeferred, onBack, onGone } = props;
  const view = useJourney(subject, onGone);
  const { scroller, lead, onTrainLayout } = useScrollToTrain();
  const headingScrolls = useTextScale() >= HEADING_SCROLLS_FROM_SCALE;
  const isStale = view.reply !== null && !view.live;

  const heading = (
    <View style={[styles.inset, !isStale && styles.heading]}>
      <JourneyHeading board={subject.board} view={view} onBack={onBack} />
      {isStale && <UpdatedStamp view={view} />}
    </View>
  );

  return (
    <LiveContext value={view.live}>
      {!headingScrolls && heading}
      <Scroller
        ref={scroller}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <View ref={lead}>{headingScrolls && heading}</View>
        <View style={styles.inset}>
          {view.reply && !isTimelineDeferred ? (
            <Timeline
              subject={subject}
              journey={view.reply}
              onTrainLayout={onTrainLayout}
            />
          ) : (
            <TimelinePlaceholder view={view} />
          )}
        </View>
      </Scroller>
    </LiveContext>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.gutter },
  heading: { paddingBottom: space.gutter },
  content: { paddingBottom: space.target },
  placeholders: { gap: space.large },
  placeholder: {
    height: space.target,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
});
