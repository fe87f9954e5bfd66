import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { t } from '@/core/l10n';
import { colors, fonts, radii, space } from '@/core/theme';
import { sentence } from '@/features/board/presentation/wording';
import { GLANCE_ROWS } from '@/features/companion/domain/timeline';

import type { WidgetFace } from './widget-face';
import { Lit, opening, Slot } from './widget-parts';
import { WidgetRow, type WidgetSize } from './widget-row';

interface Props {
  face: WidgetFace;
  size: WidgetSize;
}

const REFRESH_ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 20">
  <path d="M17 11a7 7 0 1 1-7-7h3m-2.5-3 3 3-3 3" fill="none" stroke="${colors.hint}"
    stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

function Heading({ face }: Pick<Props, 'face'>): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.small,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <TextWidget
          text={face.title}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ color: colors.text, fontFamily: fonts.strong, fontSize: 15 }}
        />
        {face.stamp && (
          <TextWidget
            text={face.stamp}
            allowFontScaling={false}
            style={{ color: colors.hint, fontFamily: fonts.text, fontSize: 12 }}
          />
        )}
      </FlexWidget>
      <FlexWidget
        clickAction="REFRESH"
        accessibilityLabel={t('widget.refresh')}
        style={{
          width: space.target,
          height: space.target,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <SvgWidget svg={REFRESH_ICON} style={{ width: 20, height: 20 }} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** The Android widget. It is drawn outside React, so no part may use a hook. */
export function DeparturesWidget({ face, size }: Props): ReactElement {
  const slots = Array.from(
    { length: GLANCE_ROWS },
    (_, index) => face.rows[index],
  );
  return (
    <FlexWidget
      {...opening(face)}
      accessibilityLabel={sentence(
        face.title,
        face.message,
        face.stamp,
        face.isGreyed && t('spoken.notLive'),
      )}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: space.small,
        paddingBottom: space.small,
        flexGap: 2,
        borderRadius: radii.control,
        backgroundColor: colors.ground,
      }}
    >
      <Heading face={face} />
      {face.message ? (
        <Slot style={{ justifyContent: 'center' }}>
          <Lit
            face={face}
            text={face.message}
            lines={2}
            style={{ textAlign: 'center' }}
          />
        </Slot>
      ) : (
        slots.map((row, index) =>
          row ? (
            <WidgetRow key={index} face={face} row={row} size={size} />
          ) : (
            <Slot key={index} />
          ),
        )
      )}
    </FlexWidget>
  );
}
