import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View, type TextInput } from 'react-native';

import { Column } from '@/core/components/column';
import { Text } from '@/core/components/text';
import { TextField } from '@/core/components/text-field';
import { Icon } from '@/core/components/icon';
import { useEscape } from '@/core/hooks/use-escape';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';
import { useIsShort } from '@/core/theme/use-width-band';
import type { Station } from '@contract/replies';

import { FieldButton, SearchFrame } from './search-frame';
import { StationRow } from './station-row';
import { useDirectory } from './use-directory';

interface Props {
  label: string;
  typed: string;
  onType: (typed: string) => void;
  onChoose: (station: Station) => void;
  /** Absent when there is nowhere to go back to. */
  onBack?: () => void;
  /** Rows above the results. */
  pinned: ReactNode;
  /** Sits where the clear button will, while nothing is typed. */
  idleButton?: ReactNode;
  banner?: ReactNode;
}

const LONGEST_TEXT = 80;

/** The search field with its results inside, for any screen that wants a station. */
export function StationFinder(props: Props): ReactNode {
  const { label, typed, onType, onChoose, onBack, banner } = props;
  const field = useRef<TextInput>(null);
  const { searchIndex } = useDirectory();
  // Deferred, so that rendering the results does not delay the keystroke.
  const query = useDeferredValue(typed);
  const results = useMemo(
    () => (query ? searchIndex()(query) : []),
    [query, searchIndex],
  );
  const isShort = useIsShort();
  useEscape(() => onBack?.());

  // Built while the user reaches for the first key.
  useEffect(() => {
    const timer = setTimeout(searchIndex);
    return () => clearTimeout(timer);
  }, [searchIndex]);

  function chooseFirstResult(): void {
    const [station] = searchIndex()(typed);
    if (station) onChoose(station);
  }

  function clearText(): void {
    onType('');
    field.current?.focus();
  }

  return (
    <Column>
      <SearchFrame style={styles.frame}>
        <View style={styles.field}>
          {onBack ? (
            <FieldButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={onBack}
            />
          ) : (
            <View style={styles.glass}>
              <Icon name="search-outline" size={22} color="hint" />
            </View>
          )}
          <TextField
            ref={field}
            autoFocus
            autoCorrect={false}
            autoComplete="off"
            aria-label={label}
            placeholder={label}
            maxLength={LONGEST_TEXT}
            returnKeyType="search"
            blurOnSubmit={false}
            value={typed}
            onChangeText={onType}
            onSubmitEditing={chooseFirstResult}
          />
          {typed ? (
            <FieldButton
              icon="close-circle"
              label={t('search.clear')}
              onPress={clearText}
            />
          ) : (
            props.idleButton
          )}
        </View>
        <FlatList
          data={results}
          // By place, so that a keystroke rewords rows rather than rebuilding them.
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => (
            <StationRow
              station={item}
              typed={query}
              onPress={() => onChoose(item)}
            />
          )}
          windowSize={2}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
          ListHeaderComponent={
            <>
              {isShort && !typed && banner}
              {props.pinned}
            </>
          }
          ListEmptyComponent={
            <Text size={15} color="hint" style={styles.hint}>
              {t(typed.trim() ? 'search.none' : 'search.hint')}
            </Text>
          }
        />
      </SearchFrame>
      {/* With the keyboard up, results need the room more than the banner does. */}
      {!isShort && results.length === 0 && banner}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, marginBottom: space.tiny },
  field: { flexDirection: 'row', alignItems: 'center' },
  glass: { width: space.target, alignItems: 'center' },
  results: { paddingHorizontal: space.gutter },
  hint: { paddingTop: space.small, paddingBottom: space.gutter },
});
