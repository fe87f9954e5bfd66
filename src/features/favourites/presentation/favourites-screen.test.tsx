import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/core/services/services-context';

import { createFakeServices } from '../../../../test/support/fake-services';
import {
  createFavouritesEntry,
  HOME_FAVOURITE,
  PREMIUM,
  WORK_FAVOURITE,
} from '../../../../test/support/stored-values';
import { FavouritesScreen } from './favourites-screen';

// The reorderable list fails under `renderRouter`, so this has no navigator.
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
// Jest loads its CommonJS build, in which Babel does not detect the worklets.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => 'Swipeable',
);

function getFavouriteNames() {
  return screen
    .getAllByText(/^(To work|Home)$/)
    .map(({ props }) => props.children);
}

test.each([
  ['moveDown', ['Home', 'To work']],
  ['moveUp', ['To work', 'Home']],
  ['delete', ['Home']],
])(
  'the %s accessibility action on the first row gives %j',
  async (actionName, expected) => {
    const services = createFakeServices(
      PREMIUM,
      createFavouritesEntry(WORK_FAVOURITE, HOME_FAVOURITE),
    );
    render(
      <ServicesContext value={services}>
        <FavouritesScreen />
      </ServicesContext>,
    );
    fireEvent(await screen.findByText('To work'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(getFavouriteNames()).toEqual(expected);
  },
);
