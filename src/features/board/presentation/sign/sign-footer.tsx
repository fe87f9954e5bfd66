import { openURL } from 'expo-linking';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { SignText } from '@/core/components/sign-text';
import { Text } from '@/core/components/text';
import { useClock } from '@/core/hooks/use-clock';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';
import { useIsCramped } from '@/core/theme/use-width-band';
import { formatUk } from '@/core/time';

export const PROVIDER_SITE = 'https://www.nationalrail.co.uk';

function StationClock(): ReactNode {
  const time = useClock((now) => formatUk(now, 'HH:mm:ss'));
  const isCramped = useIsCramped();
  return (
    <View aria-hidden>
      <SignText size={isCramped ? 16 : 26}>
        {time.slice(0, 5)}
        {!isCramped && <SignText size={18}>{time.slice(5)}</SignText>}
      </SignText>
    </View>
  );
}

export const SignFooter = memo(function SignFooter(): ReactNode {
  return (
    <View style={styles.footer}>
      <FadePressable
        role="link"
        onPress={() => openURL(PROVIDER_SITE)}
        style={styles.credit}
      >
        <Text size={12} color="hint">
          {t('board.credit')}
        </Text>
      </FadePressable>
      <StationClock />
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
  },
  // A fixed share, so that the clock's changing width never rewraps it.
  credit: {
    maxWidth: '58%',
    minHeight: space.target,
    justifyContent: 'center',
  },
});
