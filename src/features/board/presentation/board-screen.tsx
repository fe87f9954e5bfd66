import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { JourneyPanel } from '@/features/journey/presentation/journey-panel';
import { JourneySheet } from '@/features/journey/presentation/journey-sheet';

import { firstTrain } from '../domain/board';
import { findListing } from '../domain/listing';
import type { BoardScreenProps } from './board-layout';
import { PlatformAnnouncement } from './platform-announcement';
import { Sign } from './sign/sign';
import { useBoard } from './use-board';
import { useEarlierTrains } from './use-earlier-trains';
import { useSignLayout } from './use-sign-layout';

/** The sign, with the train's detail over it or, on a wide window, beside it. */
export function BoardScreen(props: BoardScreenProps): ReactNode {
  const { board, train, onChoose, onClose } = props;
  const view = useBoard(board);
  const earlier = useEarlierTrains(board, view);
  const { panelWidth } = useSignLayout();

  const first = panelWidth > 0 && firstTrain(view.reply?.services ?? []);
  const shown = train ?? (first || null);
  const listing = shown && findListing(shown, [view, earlier]);
  const subject = shown && { board, train: shown, listing };

  return (
    <>
      <SafeAreaView style={styles.screen}>
        <Sign
          board={board}
          view={view}
          earlier={earlier}
          selected={panelWidth > 0 ? listing?.service : undefined}
          onChoose={onChoose}
        />
        {panelWidth > 0 && (
          <JourneyPanel
            width={panelWidth}
            subject={subject}
            onClose={train ? onClose : undefined}
          />
        )}
      </SafeAreaView>
      {panelWidth === 0 && subject && (
        <JourneySheet subject={subject} onClose={onClose} />
      )}
      <PlatformAnnouncement rows={view.rows} />
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, flexDirection: 'row' } });
