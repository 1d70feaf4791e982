import common from './common.json';
import today from './today.json';
import sessions from './sessions.json';
import safety from './safety.json';
import settings from './settings.json';
import timer from './timer.json';
import cues from './cues.json';
import lockScreen from './lock-screen.json';
import plans from './plans.json';

export default { common, today, sessions, safety, settings, timer, cues, lockScreen, plans };
