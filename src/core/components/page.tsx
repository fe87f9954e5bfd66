import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEscape } from '../hooks/use-escape';
import { t } from '../l10n';
import { goBack } from '../navigation';
import { space } from '../theme';
import { Column } from './column';
import { HeaderCard } from './header-card';
import { RoundButton } from './round-button';

interface Props extends PropsWithChildren {
  title: string;
  /** False for content that brings its own list. */
  scrolls?: boolean;
}

/** A secondary screen: a header card with the way back, then its content. */
export function Page({ title, scrolls = true, children }: Props): ReactNode {
  useEscape(goBack);
  return (
    <Column>
      <HeaderCard
        title={title}
        leading={
          <RoundButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={goBack}
          />
        }
      />
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.gutter, gap: space.gutter },
});
