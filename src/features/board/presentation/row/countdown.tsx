import { use, type ReactNode } from 'react';

import { LiveContext, SignText } from '@/core/components/sign-text';
import { useClock } from '@/core/hooks/use-clock';
import { t } from '@/core/l10n';
import type { Service } from '@contract/replies';

import { minutesToGo } from '../../domain/countdown';

/** Follows the clock by itself, so that the row around it need not. */
export function Countdown({ service }: { service: Service }): ReactNode {
  const minutes = useClock((now) => minutesToGo(service, now));
  if (!use(LiveContext) || minutes === null) return null;
  return (
    <SignText tone="dimAmber">
      {minutes === 0 ? t('board.due') : t('board.minutes', { minutes })}
    </SignText>
  );
}
