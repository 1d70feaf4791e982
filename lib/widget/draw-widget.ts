import { startOfDay } from 'date-fns/startOfDay';
import { createWidget } from 'expo-widgets';

import { noonOf } from '@/core/calendar';

import { iosWidgetLayout } from './ios-widget-layout';
import { WIDGET_NAME, type WidgetEntry } from './widget-content';

const widget = createWidget(WIDGET_NAME, iosWidgetLayout);

/** iOS is handed the whole timeline, and moves along it without the app. Android has a twin. */
export async function drawWidget(timeline: WidgetEntry[]): Promise<void> {
  widget.updateTimeline(
    timeline.map(({ day, content }) => ({ date: startOfDay(noonOf(day)), props: content })),
  );
}
