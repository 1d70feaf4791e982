import { startHealthExport } from '@/lib/health/health-export';
import { startWatchLink } from '@/lib/watch/start-watch-link';
import { startWidget } from '@/lib/widget/start-widget';

import { keepLinks } from './incoming-links';

export function startDeviceLinks(): () => void {
  const stops = [keepLinks(), startWatchLink(), startWidget(), startHealthExport()];
  return () => stops.forEach((stop) => stop());
}
