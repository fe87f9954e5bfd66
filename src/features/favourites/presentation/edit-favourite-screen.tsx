import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Announcement } from '@/core/components/announcement';
import { Button } from '@/core/components/button';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { Text } from '@/core/components/text';
import { TextField } from '@/core/components/text-field';
import { t } from '@/core/l10n';
import { goBack } from '@/core/navigation';
import { BoardRow } from '@/features/board/presentation/board-row';
import { addressParams } from '@/features/links/domain/board-address';
import { useAccess } from '@/features/premium/presentation/gate';
import { useDirectory } from '@/features/stations/presentation/use-directory';

import type { Favourite } from '../domain/favourite';
import { tidyName } from '../domain/favourite-list';
import { useFavouriteActions, useFavourites } from './favourite-actions';

function PositionSection({ favourite }: { favourite: Favourite }): ReactNode {
  const { move } = useFavouriteActions();
  const favourites = useFavourites();
  const index = favourites.indexOf(favourite);
  const place = { position: index + 1, total: favourites.length };
  if (place.total < 2) return null;
  return (
    <Section title={t('favourites.position', place)}>
      {([-1, 1] as const).map((step) => (
        <ListRow
          key={step}
          divided={step > 0}
          title={t(step > 0 ? 'favourites.moveDown' : 'favourites.moveUp')}
          trailing={
            <Icon name={step > 0 ? 'arrow-down' : 'arrow-up'} color="hint" />
          }
          disabled={!favourites[index + step]}
          onPress={() => move(favourite, index + step)}
        />
      ))}
    </Section>
  );
}

function EditForm({ favourite }: { favourite: Favourite }): ReactNode {
  const { rename, remove } = useFavouriteActions();
  const { nameOf } = useDirectory();
  const { id, type, filterCrs } = favourite;
  const [typed, setTyped] = useState(favourite.name);
  const name = tidyName(typed);

  function keepName(): void {
    if (name && name !== favourite.name) rename(favourite, name);
  }
  function save(): void {
    keepName();
    if (name) goBack();
  }
  // However the screen is left, a sound name is kept.
  const onLeave = useEffectEvent(keepName);
  useEffect(() => () => onLeave(), []);

  return (
    <Page title={t('favourites.edit')}>
      <Section title={t('favourites.name')}>
        <TextField
          aria-label={t('favourites.name')}
          value={typed}
          returnKeyType="done"
          onChangeText={setTyped}
          onBlur={keepName}
          onSubmitEditing={save}
        />
      </Section>
      {!name && (
        <Announcement text={t('favourites.badName')}>
          <Text size={13} color="cancelled">
            {t('favourites.badName')}
          </Text>
        </Announcement>
      )}
      <Section title={t('favourites.board')}>
        <BoardRow board={favourite} title={t('favourites.open')} />
        <ListRow
          divided
          title={t(`board.${type}.filter`)}
          detail={filterCrs ? nameOf(filterCrs) : t('favourites.anyStation')}
          onPress={() =>
            router.navigate({
              pathname: '/calling-at',
              params: { ...addressParams(favourite), favourite: id },
            })
          }
        />
      </Section>
      <PositionSection favourite={favourite} />
      <Button
        look="primary"
        label={t('favourites.save')}
        disabled={!name}
        onPress={save}
      />
      <Button
        label={t('favourites.delete')}
        onPress={() => {
          goBack();
          remove(favourite);
        }}
      />
    </Page>
  );
}

export function EditFavouriteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const favourite = useFavourites().find((it) => it.id === id);
  const [existed] = useState(favourite !== undefined);
  if (useAccess() === 'lapsed' || !existed) {
    return <Redirect href="/favourites" />;
  }
  return favourite && <EditForm favourite={favourite} />;
}
