import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { useServices } from '@/core/services/services-context';
import { space } from '@/core/theme';

import type { Access } from '../domain/entitlement';
import { startTrial } from './gate';
import { useTill } from './use-till';

function note(text: string): ReactNode {
  return (
    <Text centred size={15}>
      {text}
    </Text>
  );
}

export function PaywallOffer({ access }: { access: Access }): ReactNode {
  const services = useServices();
  const { prices, isBusy, buy, restore } = useTill();
  const price = prices.premium;
  if (access === 'premium') return note(t('premium.unlocked'));

  return (
    <View style={styles.offer}>
      {access === 'lapsed' && note(t('premium.trialEnded'))}
      {access === 'trialUnused' && (
        <Button
          look="primary"
          label={t('premium.startTrial')}
          onPress={() => startTrial(services)}
        />
      )}
      {services.billing ? (
        <Button
          look={access === 'trialUnused' ? 'plain' : 'primary'}
          label={
            price ? t('premium.unlockFor', { price }) : t('premium.unlock')
          }
          disabled={isBusy}
          onPress={() => buy('premium')}
        />
      ) : (
        note(t('premium.noStore'))
      )}
      <Text centred size={13} color="hint">
        {t('premium.terms')}
      </Text>
      {services.billing && (
        <Button
          look="link"
          label={t('premium.restore')}
          disabled={isBusy}
          onPress={restore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.small } });
