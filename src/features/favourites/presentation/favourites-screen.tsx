import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Banner } from '@/core/components/banner';
import { Page } from '@/core/components/page';
import { SignMessage } from '@/core/components/sign-message';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';
import { useAccess } from '@/features/premium/presentation/gate';

import type { Favourite } from '../domain/favourite';
import { EditableFavourite, editFavourite } from './editable-favourite';
import { useFavouriteActions, useFavourites } from './favourite-actions';
import { FavouriteRow } from './favourite-row';

interface ListProps {
  favourites: Favourite[];
}

function EditableList({ favourites }: ListProps): ReactNode {
  const { move } = useFavouriteActions();
  // Only an up-and-down pan is the list's, which leaves swipes to the rows.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);
  return (
    <ReorderableList
      data={favourites}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EditableFavourite favourite={item} />}
      panGesture={pan}
      contentContainerStyle={{ paddingVertical: space.small }}
      onReorder={({ from, to }) => {
        const moved = favourites[from];
        if (moved) move(moved, to);
      }}
    />
  );
}

function LockedList({ favourites }: ListProps): ReactNode {
  return (
    <View>
      {favourites.map((favourite, index) => (
        <FavouriteRow
          key={favourite.id}
          divided={index > 0}
          favourite={favourite}
          onPress={() => editFavourite(favourite)}
        />
      ))}
      <Banner
        icon="lock-closed-outline"
        title={t('favourites.lockedTitle')}
        advice={t('favourites.lockedAdvice')}
        actions={[
          {
            label: t('premium.unlock'),
            onPress: () => router.navigate('/paywall'),
          },
        ]}
      />
    </View>
  );
}

export function FavouritesScreen(): ReactNode {
  const favourites = useFavourites();
  const isLocked = useAccess() === 'lapsed';
  const List = isLocked ? LockedList : EditableList;
  const isEmpty = favourites.length === 0;
  return (
    <Page title={t('favourites.title')} scrolls={isLocked || isEmpty}>
      {isEmpty ? (
        <SignMessage
          title={t('favourites.emptyTitle')}
          advice={t('favourites.emptyAdvice')}
          action={{
            label: t('favourites.findStation'),
            onPress: () => router.replace('/search'),
          }}
        />
      ) : (
        <List favourites={favourites} />
      )}
    </Page>
  );
}
