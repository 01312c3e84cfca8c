import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.json';
import account from './en/account.json';
import achievements from './en/achievements.json';
import cameraCheck from './en/cameraCheck.json';
import coach from './en/coach.json';
import equipment from './en/equipment.json';
import exercises from './en/exercises.json';
import formCheck from './en/formCheck.json';
import freeTraining from './en/freeTraining.json';
import map from './en/map.json';
import me from './en/me.json';
import onboarding from './en/onboarding.json';
import outbox from './en/outbox.json';
import plans from './en/plans.json';
import player from './en/player.json';
import privacy from './en/privacy.json';
import races from './en/races.json';
import reel from './en/reel.json';
import review from './en/review.json';
import routines from './en/routines.json';
import social from './en/social.json';
import stations from './en/stations.json';
import summary from './en/summary.json';
import train from './en/train.json';
import video from './en/video.json';

const en = {
  common,
  account,
  achievements,
  cameraCheck,
  coach,
  equipment,
  exercises,
  formCheck,
  freeTraining,
  map,
  me,
  onboarding,
  outbox,
  plans,
  player,
  privacy,
  races,
  reel,
  review,
  routines,
  social,
  stations,
  summary,
  train,
  video,
};

// Typed keys make a missing string a type error.
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- a named `use` would be taken for React's hook
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Strings only ever reach text nodes, never markup.
  interpolation: { escapeValue: false },
});
