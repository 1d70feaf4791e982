import common from './common.json';
import today from './today.json';
import sessions from './sessions.json';
import safety from './safety.json';
import settings from './settings.json';
import timer from './timer.json';
import cues from './cues.json';
import lockScreen from './lock-screen.json';
import plans from './plans.json';
import account from './account.json';
import billing from './billing.json';
import logbook from './logbook.json';
import csv from './csv.json';
import places from './places.json';
import friends from './friends.json';
import challenges from './challenges.json';
import groups from './groups.json';
import events from './events.json';
import device from './device.json';

export default {
  common,
  today,
  sessions,
  safety,
  settings,
  timer,
  cues,
  lockScreen,
  plans,
  account,
  billing,
  logbook,
  csv,
  places,
  friends,
  challenges,
  groups,
  events,
  device,
};
