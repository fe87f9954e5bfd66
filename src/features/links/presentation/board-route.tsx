import {
  Redirect,
  router,
  useIsFocused,
  useNavigation,
  useRoute,
} from 'expo-router';
import equal from 'fast-deep-equal';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  type ReactNode,
} from 'react';

import { useAccess, useGate } from '@/features/premium/presentation/gate';
import { StartupGate } from '@/features/shell/presentation/startup-gate';
import { useDirectory } from '@/features/stations/presentation/use-directory';

import {
  addressParams,
  readAddress,
  type BoardAddress,
} from '../domain/board-address';

export interface ShownAddress extends BoardAddress {
  /** Whether one step back is the same board with no train open. */
  isOverItsBoard: boolean;
}

export const ShowAddressContext = createContext<
  (address: ShownAddress) => void
>(() => {});

function goTo({ board, train }: BoardAddress): void {
  const params = addressParams(board, train);
  router.replace({ pathname: '/board/[crs]', params });
}

/** Lets an address through the premium gate and on to the sign. */
function GatedAddress({ address }: { address: BoardAddress }): null {
  const show = use(ShowAddressContext);
  const gate = useGate();
  const directory = useDirectory();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isFiltered = address.board.filterCrs !== null;
  const isBarred = useAccess() === 'lapsed' && isFiltered;

  const allowed = useMemo(
    () =>
      isBarred
        ? { ...address, board: { ...address.board, filterCrs: null } }
        : address,
    [address, isBarred],
  );

  useLayoutEffect(() => {
    const previous = navigation.getState()?.routes.at(-2)?.params;
    const beneath = readAddress(previous, directory).unwrapOr(null);
    const isOverItsBoard = equal(beneath, { ...allowed, train: null });
    show({ ...allowed, isOverItsBoard });
  }, [allowed, directory, navigation, show]);

  useEffect(() => {
    if (!isFocused || !isFiltered) return;
    if (isBarred) goTo(allowed);
    gate(() => isBarred && goTo(address));
  }, [address, allowed, gate, isBarred, isFiltered, isFocused]);

  return null;
}

function ParsedAddress(): ReactNode {
  // The search-parameter hooks decode a second time, which would alter an id.
  const { params } = useRoute();
  const directory = useDirectory();
  return useMemo(
    () => readAddress(params, directory),
    [params, directory],
  ).match(
    (address) => <GatedAddress address={address} />,
    (q) => <Redirect href={{ pathname: '/search', params: { q } }} />,
  );
}

/** The route of every board, whether a link or another screen opens it. */
export function BoardRoute(): ReactNode {
  return (
    <StartupGate>
      <ParsedAddress />
    </StartupGate>
  );
}
