import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/core/components/column';
import { SignMessage } from '@/core/components/sign-message';
import { t } from '@/core/l10n';

/** Shown in place of a screen that has thrown. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  async function startAgain(): Promise<void> {
    router.replace('/');
    await retry();
  }
  return (
    <Column>
      <View style={{ marginVertical: 'auto' }}>
        <SignMessage
          title={t('crash.title')}
          advice={t('crash.advice')}
          action={{ label: t('crash.action'), onPress: startAgain }}
        />
      </View>
    </Column>
  );
}
