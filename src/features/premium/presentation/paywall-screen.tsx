import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { HeaderCard } from '@/core/components/header-card';
import { ListRow } from '@/core/components/list-row';
import { RoundButton } from '@/core/components/round-button';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/l10n';
import { goBack } from '@/core/navigation';
import { useServices } from '@/core/services/services-context';
import { colors, COLUMN_WIDTH, space } from '@/core/theme';
import { useIsShort } from '@/core/theme/use-width-band';

import { isActive } from '../domain/entitlement';
import { gateOf, useAccess } from './gate';
import { PaywallOffer } from './paywall-offer';

const FEATURES = [
  ['filter', 'funnel'],
  ['favourites', 'star'],
  ['earlier', 'time'],
  ['companions', 'watch'],
  ['links', 'link'],
] as const;

export function PaywallScreen(): ReactNode {
  const { takeWish } = gateOf(useServices());
  const access = useAccess();
  const [openedWith] = useState(access);
  const isGranted = access !== openedWith && isActive(access);

  useEffect(() => {
    if (!isGranted) return;
    goBack();
    takeWish()?.();
  }, [isGranted, takeWish]);

  // Leaving without buying drops the wish, or a later purchase would act on it.
  useEffect(() => () => void takeWish(), [takeWish]);

  return (
    <View style={styles.screen}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={goBack}
        style={styles.shade}
      />
      <View style={styles.column}>
        <Sheet
          label={t('premium.title')}
          height={useIsShort() ? '100%' : '91%'}
          onClose={goBack}
        >
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            <HeaderCard
              title={t('premium.title')}
              leading={
                <RoundButton
                  icon="close"
                  label={t('common.close')}
                  onPress={goBack}
                />
              }
            />
            <View>
              {FEATURES.map(([feature, name], index) => (
                <ListRow
                  key={feature}
                  divided={index > 0}
                  icon={{ name, color: 'primary' }}
                  title={t(`premium.features.${feature}.title`)}
                  detail={t(`premium.features.${feature}.detail`)}
                />
              ))}
            </View>
            <PaywallOffer access={access} />
          </BottomSheetScrollView>
        </Sheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.shade },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    pointerEvents: 'box-none',
  },
  content: {
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingBottom: space.target,
  },
});
