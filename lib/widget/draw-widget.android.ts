import { requestWidgetUpdate } from 'react-native-android-widget';

import { androidWidgetLayout } from './android-widget-layout';
import { WIDGET_NAME, type WidgetEntry } from './widget-content';

/** Android draws today's entry alone, and wakes the app's widget task for later ones. */
export async function drawWidget([today]: WidgetEntry[]): Promise<void> {
  if (!today) return;
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: () => androidWidgetLayout(today.content),
  });
}
