import { createElement, type ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { Services } from '@/core/services/services';
import { stationListOf } from '@/features/stations/data/station-list';

import { loadGlance } from './data/load-glance';
import { onShared } from './data/widget-storage';
import { DeparturesWidget } from './presentation/departures-widget';
import { createWidgetFace, unlitFace } from './presentation/widget-face';

/**
 * Redraws each placed widget when Android asks, when its refresh button is
 * tapped and when the app publishes a snapshot.
 */
export function registerWidget(services: Services): void {
  // The Wear OS build has no widget.
  if (services.device.kind === 'watch') return;

  async function draw(size: WidgetInfo): Promise<ReactElement> {
    const glance = await loadGlance(services);
    const directory = stationListOf(services).directory.getState();
    const face = createWidgetFace(glance, directory, Date.now());
    return createElement(DeparturesWidget, { face, size });
  }

  registerWidgetTaskHandler(
    async ({ widgetAction, widgetInfo: size, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      if (widgetAction === 'WIDGET_ADDED') {
        renderWidget(
          createElement(DeparturesWidget, { face: unlitFace, size }),
        );
      }
      renderWidget(await draw(size));
    },
  );

  onShared('snapshot', () => {
    void requestWidgetUpdate({ widgetName: 'Departures', renderWidget: draw });
  });
}
