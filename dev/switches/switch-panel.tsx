import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { Column } from '@/core/components/column';
import { HeaderCard } from '@/core/components/header-card';
import { RoundButton } from '@/core/components/round-button';
import { goToNearest } from '@/core/navigation';
import { useServices } from '@/core/services/services-context';
import { space } from '@/core/theme';
import { tillOf } from '@/features/premium/presentation/till';

import { DEVICES_PATH } from '../devices/devices-page';
import { Choice } from './choice';
import { FaultChoice } from './fault-choice';
import {
  setSwitches,
  switches,
  switchSchemas,
  type Switches,
} from './switches';
import { TrialChoice } from './trial-choice';

export const isSimulated = process.env.EXPO_PUBLIC_DEV_FEED !== 'live';

export function SwitchPanel({ onClose }: { onClose: () => void }): ReactNode {
  const chosen = useStore(switches);
  const { verify } = tillOf(useServices());

  function relocate(): void {
    onClose();
    goToNearest();
  }

  const choice = (
    name: keyof Switches,
    title: string,
    then?: () => void,
  ): ReactNode => (
    <Choice<string>
      title={title}
      options={switchSchemas[name].options}
      chosen={chosen[name]}
      onChoose={(option) => setSwitches({ [name]: option }).then(then)}
    />
  );

  return (
    <Column>
      <HeaderCard
        title="Dev switches"
        size={22}
        leading={
          <RoundButton icon="close" label="Close switches" onPress={onClose} />
        }
      />
      <ScrollView contentContainerStyle={styles.choices}>
        {choice('place', 'Place', relocate)}
        {choice('permission', 'Location permission', relocate)}
        {isSimulated && <FaultChoice />}
        <TrialChoice />
        {choice('purchase', 'A purchase')}
        {choice('receipt', 'The store’s receipt', verify)}
        {Platform.OS === 'web' && (
          <Button
            label="Phone, tablet and watch side by side"
            onPress={() => window.open(DEVICES_PATH, '_top')}
          />
        )}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.gutter, paddingVertical: space.gutter },
});
