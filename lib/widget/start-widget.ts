import { todayAt } from '@/core/calendar';
import { followLog } from '@/lib/device/follow-log';
import { t } from '@/lib/i18n/i18n';
import { causeOf, showNotice } from '@/lib/notices/notices';

import { drawWidget } from './draw-widget';
import { readWidgetTimeline } from './widget-content';

export function startWidget(): () => void {
  let lastTried: string | undefined;
  return followLog(async () => {
    try {
      const timeline = await readWidgetTimeline(todayAt(Date.now()));
      // Most writes change nothing here, and iOS rations a widget's reloads.
      const version = JSON.stringify(timeline);
      if (version === lastTried) return;
      lastTried = version;
      await drawWidget(timeline);
    } catch (error) {
      showNotice({ message: t('device.widget.failed', { cause: causeOf(error) }), failed: true });
    }
  });
}
