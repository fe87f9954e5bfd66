import { Fragment, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ROUND_ICON_SIZE } from '@/core/components/round-icon';
import { LiveContext } from '@/core/components/sign-text';
import { Text } from '@/core/components/text';
import { space } from '@/core/theme';
import type { ServiceReply } from '@contract/replies';

import { buildItinerary, type Stop } from '../../domain/itinerary';
import type { Subject } from '../../domain/train-here';
import { whereabouts } from '../../domain/whereabouts';
import { portionTitle, whereaboutsText } from '../journey-wording';
import { Step } from './step';
import { StopStep } from './stop-step';

interface Props {
  subject: Subject;
  journey: ServiceReply;
  /** Told where the stop that the train is at, or last left, was laid out. */
  onTrainLayout: ViewProps['onLayout'];
}

export function Timeline({
  subject,
  journey,
  onTrainLayout,
}: Props): ReactNode {
  const live = use(LiveContext);
  const [main = [], ...portions] = buildItinerary(subject, journey);
  const where = whereabouts(journey);
  const isBus = journey.service.isBus === true;

  function step(stop: Stop, index: number): ReactNode {
    const train = where?.stop === stop.point ? where : undefined;
    return (
      <Fragment key={index}>
        <StopStep
          stop={stop}
          train={train?.kind}
          isBus={isBus}
          onLayout={train && onTrainLayout}
        />
        {train?.kind === 'between' && (
          <Step
            icon={{
              name: isBus ? 'bus' : 'train',
              color: 'amber',
              solid: true,
            }}
            track="ahead"
            spoken={whereaboutsText(train)}
          >
            <View style={styles.marker}>
              <Text strong size={15} color={live ? 'amber' : 'stale'}>
                {whereaboutsText(train)}
              </Text>
            </View>
          </Step>
        )}
      </Fragment>
    );
  }

  return (
    <>
      <View role="list">{main.map(step)}</View>
      {journey.portions?.map((portion, index) => (
        <Fragment key={index}>
          <Text role="heading" strong size={15} style={styles.portion}>
            {portionTitle(portion)}
          </Text>
          <View role="list">{portions[index]?.map(step)}</View>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  marker: { minHeight: ROUND_ICON_SIZE, justifyContent: 'center' },
  portion: { paddingTop: space.large, paddingBottom: space.gutter },
});
