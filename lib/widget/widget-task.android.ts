import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { todayAt } from '@/core/calendar';
import { loadSavedState } from '@/lib/load-saved-state';

// Android runs this when the widget is added or resized, and every half hour, even if the app was
// killed. It must be defined at start-up, so the work loads on demand.
registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
  if (widgetAction === 'WIDGET_DELETED') return;
  const [{ readWidgetContent }, { androidWidgetLayout }] = await Promise.all([
    import('./widget-content'),
    import('./android-widget-layout'),
    loadSavedState(),
  ]);
  renderWidget(androidWidgetLayout(await readWidgetContent(todayAt(Date.now()))));
});
