// The system may wake the app for these tasks alone, so they are defined before anything is drawn.
import '@/lib/lock-screen/background-task';
import '@/lib/widget/widget-task';

import { registerRootComponent } from 'expo';

import { App } from '@/app/app';
import { loadFonts } from '@/lib/fonts/load-fonts';

loadFonts();
registerRootComponent(App);
