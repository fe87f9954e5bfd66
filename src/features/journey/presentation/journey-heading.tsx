import type { ReactNode } from 'react';

import { HeaderCard } from '@/core/components/header-card';
import { RoundButton } from '@/core/components/round-button';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { minutesBetween } from '@/core/time';
import {
  getOperatorName,
  shortReason,
} from '@/features/board/domain/feed-wording';
import { rowStatus } from '@/features/board/domain/row-status';
import {
  NO_PLATFORM,
  statusText,
  trainName,
} from '@/features/board/presentation/wording';
import type { Board } from '@contract/board-request';
import type { Service } from '@contract/replies';

import { STATUS_COLORS } from './journey-wording';
import { ShareButton } from './share-button';
import type { JourneyView } from './use-journey';

interface SummaryProps {
  board: Board;
  train: Service;
  live: boolean;
}

function Summary({ board, train, live }: SummaryProps): ReactNode {
  const { scheduled, platform, operator, coaches, reason } = train;
  const status = rowStatus(train);
  const facts = [
    getOperatorName(operator),
    coaches && t('journey.coaches', { count: coaches }),
  ].filter(Boolean);

  return (
    <>
      <Text size={15} color="hint">
        <Text
          strong
          size={15}
          color={live ? STATUS_COLORS[status.kind] : 'stale'}
        >
          {status.kind === 'expected'
            ? t('journey.late', {
                minutes: minutesBetween(scheduled, status.time),
              })
            : statusText(train, board.type)}
        </Text>
        {' · '}
        <Text strong size={15} color={live ? 'text' : 'stale'}>
          {train.isBus
            ? t('board.bus')
            : t('journey.platform', { platform: platform ?? NO_PLATFORM })}
        </Text>
        {facts.map((fact) => ` · ${fact}`)}
      </Text>
      {reason !== undefined && train.status !== 'onTime' && (
        <Text size={13} color="hint">
          {shortReason(reason)}
        </Text>
      )}
    </>
  );
}

interface Props {
  board: Board;
  view: JourneyView;
  onBack?: () => void;
}

const MAX_LARGE_TITLE_LENGTH = 34;

export function JourneyHeading({ board, view, onBack }: Props): ReactNode {
  const summary = view.here && { board, train: view.here, live: view.live };
  const title = view.here
    ? trainName(view.here, board.type)
    : t('journey.title');
  return (
    <HeaderCard
      size={title.length > MAX_LARGE_TITLE_LENGTH ? 17 : 22}
      title={title}
      leading={
        onBack && (
          <RoundButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )
      }
      trailing={summary && <ShareButton {...summary} />}
    >
      {summary && <Summary {...summary} />}
    </HeaderCard>
  );
}
