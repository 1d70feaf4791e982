// The system may wake the app for these tasks alone, so they are defined before anything is drawn.
import '@/lib/lock-screen/background-task';
import '@/lib/widget/widget-task';

import { registerRootComponent } from 'expo';

import { App } from '@/app/app';
import { loadIconFont } from '@/components/ui/icon';
import { loadFonts } from '@/lib/fonts/load-fonts';
import { loadSavedState } from '@/lib/load-saved-state';

// These load while React starts. After a failure, whatever needs one tries again and says why.
void Promise.allSettled([loadSavedState(), loadIconFont()]);
loadFonts();
registerRootComponent(App);
