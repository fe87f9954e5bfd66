import type { ReactElement } from 'react';
import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import { space } from '@/core/theme';
import { shortName } from '@/features/companion/domain/short-name';

import type { FaceRow, WidgetFace } from './widget-face';
import { Lit, opening, Slot } from './widget-parts';

export type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

interface Props {
  face: WidgetFace;
  row: FaceRow;
  size: WidgetSize;
}

// A widget cannot measure text, so room is counted in average letters.
const LETTER_WIDTH = 9.5;
const TIME_WIDTH = 56;
const PLATFORM_WIDTH = 36;
const MARGINS = 4 * space.small;
const ONE_LINE_FROM_WIDTH = 340;
const TWO_LINES_FROM_HEIGHT = 180;

/** A train on one line, or on two in a widget that is narrow and tall. */
export function WidgetRow({ face, row, size }: Props): ReactElement {
  const isStacked =
    size.width < ONE_LINE_FROM_WIDTH && size.height >= TWO_LINES_FROM_HEIGHT;
  const beside = isStacked ? 0 : TIME_WIDTH + row.status.length * LETTER_WIDTH;
  const room = size.width - MARGINS - PLATFORM_WIDTH - beside;

  const name = (
    <Lit face={face} text={shortName(row.place, room / LETTER_WIDTH)} />
  );
  const time = (
    <Lit face={face} text={row.time} style={{ width: TIME_WIDTH }} />
  );
  const status = <Lit face={face} text={row.status} tone={row.tone} />;

  return (
    <Slot {...opening(face)} accessibilityLabel={row.spoken}>
      {!isStacked && time}
      <FlexWidget style={{ flex: 1, width: 0, marginRight: space.tiny }}>
        {name}
        {isStacked && (
          <FlexWidget style={{ flexDirection: 'row' }}>
            {time}
            {status}
          </FlexWidget>
        )}
      </FlexWidget>
      {!isStacked && status}
      <Lit
        face={face}
        text={row.platform}
        style={{ width: PLATFORM_WIDTH, textAlign: 'right' }}
      />
    </Slot>
  );
}
