// The system may wake the app for this task alone, so it is defined before anything is drawn.
import '@/lib/lock-screen/background-task';

import { registerRootComponent } from 'expo';

import { App } from '@/app/app';
import { loadFonts } from '@/lib/fonts/load-fonts';

loadFonts();
registerRootComponent(App);
