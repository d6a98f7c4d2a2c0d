import about from './about.json';
import alerts from './alerts.json';
import android from './android.json';
import apple from './apple.json';
import bag from './bag.json';
import breathing from './breathing.json';
import coach from './coach.json';
import common from './common.json';
import departure from './departure.json';
import eta from './eta.json';
import format from './format.json';
import handsFree from './handsFree.json';
import help from './help.json';
import history from './history.json';
import home from './home.json';
import hospital from './hospital.json';
import labourEnd from './labourEnd.json';
import lockScreen from './lockScreen.json';
import onboarding from './onboarding.json';
import pastBirths from './pastBirths.json';
import privacy from './privacy.json';
import profile from './profile.json';
import reminders from './reminders.json';
import settings from './settings.json';
import shortcuts from './shortcuts.json';
import storage from './storage.json';
import surfaces from './surfaces.json';
import timer from './timer.json';
import tips from './tips.json';
import voice from './voice.json';
import waters from './waters.json';

export const fr = {
  about,
  alerts,
  android,
  apple,
  bag,
  breathing,
  coach,
  common,
  departure,
  eta,
  format,
  handsFree,
  help,
  history,
  home,
  hospital,
  labourEnd,
  lockScreen,
  onboarding,
  pastBirths,
  privacy,
  profile,
  reminders,
  settings,
  shortcuts,
  storage,
  surfaces,
  timer,
  tips,
  voice,
  waters,
};
