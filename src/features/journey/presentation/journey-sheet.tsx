import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';

import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/l10n';
import { useIsShort } from '@/core/theme/use-width-band';

import type { Subject } from '../domain/train-here';
import { JourneyDetail, type Scroller } from './journey-detail';

interface Props {
  subject: Subject;
  onClose: () => void;
}

export function JourneySheet({ subject, onClose }: Props): ReactNode {
  const height = useIsShort() ? '100%' : '83%';
  // The sheet locks scrolling until it is open, which would undo the
  // timeline's initial scroll to the train.
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Sheet
      label={t('journey.title')}
      height={height}
      onOpen={() => setIsOpen(true)}
      onClose={onClose}
    >
      <JourneyDetail
        key={subject.train.serviceId}
        subject={subject}
        Scroller={BottomSheetScrollView as Scroller}
        isTimelineDeferred={!isOpen}
        onBack={onClose}
        onGone={onClose}
      />
    </Sheet>
  );
}
