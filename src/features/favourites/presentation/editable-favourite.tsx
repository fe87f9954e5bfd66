import { router } from 'expo-router';
import { memo, useRef, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { FadePressable } from '@/core/components/fade-pressable';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { colors, space } from '@/core/theme';

import type { Favourite } from '../domain/favourite';
import { useFavouriteActions } from './favourite-actions';
import { FavouriteRow } from './favourite-row';

export function editFavourite({ id }: Favourite): void {
  router.navigate({ pathname: '/favourites/[id]', params: { id } });
}

const SPOKEN_ACTIONS = (['moveUp', 'moveDown', 'delete'] as const).map(
  (name) => ({ name, label: t(`favourites.${name}`) }),
);

function EditableRow({ favourite }: { favourite: Favourite }): ReactNode {
  const { move, remove } = useFavouriteActions();
  const drag = useReorderableDrag();
  // With a mouse, the release that ends a swipe also counts as a press.
  const isSwiped = useRef(false);

  function act(name: string): void {
    if (name === 'delete') remove(favourite);
    else move(favourite, favourite.order + (name === 'moveUp' ? -1 : 1));
  }

  // Swiping and dragging are for fingers: the edit screen has both as buttons.
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        <FadePressable
          tabIndex={-1}
          aria-label={t('favourites.deleteNamed', { name: favourite.name })}
          onPress={() => remove(favourite)}
          style={styles.delete}
        >
          <Text strong size={15}>
            {t('favourites.delete')}
          </Text>
        </FadePressable>
      )}
    >
      <View style={styles.line}>
        <View style={styles.row}>
          <FavouriteRow
            favourite={favourite}
            trailing={false}
            accessibilityActions={SPOKEN_ACTIONS}
            onAccessibilityAction={(event) => act(event.nativeEvent.actionName)}
            onPress={() => !isSwiped.current && editFavourite(favourite)}
          />
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={drag}
          style={styles.handle}
        >
          <Icon name="reorder-three-outline" size={24} color="hint" />
        </Pressable>
      </View>
    </Swipeable>
  );
}

export const EditableFavourite = memo(EditableRow);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.ground,
  },
  row: { flex: 1 },
  handle: {
    width: space.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // Or a browser takes the drag for a scroll.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
  delete: {
    justifyContent: 'center',
    marginLeft: space.gutter,
    paddingHorizontal: space.large,
    backgroundColor: colors.delete,
  },
});
