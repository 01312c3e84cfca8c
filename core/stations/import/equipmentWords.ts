import { EQUIPMENT_IDS, type EquipmentId } from '../equipment';
import { foldText } from '../placesText';

/** Other words for each piece, in English, German and Swedish. Case, accents, spaces and a plural "s" do not matter. */
const SPELLINGS: Readonly<Record<EquipmentId, string>> = {
  horizontal_bar:
    'pull-up, pull-up bar, chin-up, chin-up bar, high bar, Reck, Reckstange, Klimmzugstange, horisontell stång, räck',
  parallel_bars: 'paralell bars, parallel, dip, dip bar, dip station, Barren, parallella stångar, långbarr',
  horizontal_ladder: 'monkey bar, hand over hand, overhead ladder, Hangelleiter, armgång',
  rings: 'gymnastic rings, Ringe, Turnringe, romerska ringar',
  wall_bars: 'stall bars, Swedish wall, Swedish ladder, Sprossenwand, ribbstol, ribbstolar',
  'push-up': 'push-up bar, press-up, Liegestütz, Liegestütze, armhäv, armhävning',
  'sit-up': 'sit-up bench, ab bench, Bauchtrainer',
  hyperextension: 'back extension, Rückentrainer, Rückenstrecker, rygglyft',
  captains_chair: 'leg raise, knee raise, benlyft',
  box: 'jump box, plyo box',
  stairs: 'steps, Treppe, trappsteg',
  wall: 'climbing wall, Kletterwand',
  balance_beam: 'Balancierbalken, Schwebebalken, balansbom',
  slackline: 'slacklining',
  stepping_stones: 'stepping posts',
  slalom: 'slalom poles',
  hurdling: 'hurdle, Hürden, häckar',
  leapfrog: 'Bockspringen',
  beam_jump: 'vault bar',
  log_lifting: 'log lift, deadlift, marklyft, stocklyft',
  battling_ropes: 'battle rope, viktade rep',
  stretch_bars: 'leg stretching, stretching, stretching bar',
  chest_press: 'bench press, Brustpresse, bänkpress',
  shoulder_press: 'overhead press, Schulterpresse, axelpress',
  pull_down: 'lat pull-down, lat pull, Latzug',
  leg_press: 'squat machine, Beinpresse, benpress, knäböj',
  rower: 'rowing, rowing machine, Rudergerät, rodd',
  exercise_bike: 'excercise bike, bike, bicycle, stationary bike, Fahrrad, Ergometer, träningscykel',
  elliptical_trainer: 'elliptical, cross trainer, Nordic walker, elliptisk träningsmaskin',
  air_walker: 'sky walker, space walker',
  steering_wheel: 'tai chi wheel, tai chi spinner, shoulder wheel, Schultertrainer',
  sign: 'instruction sign, skylt med övningsinstruktioner',
};

/** These say that there is a station, and nothing about its equipment. */
const GENERAL_WORDS =
  'yes, no, none, unknown, n/a, fitness, fitness station, calisthenics, street workout, styrkeyta';
const MAX_WORD_LENGTH = 80;

function keyOf(word: string): string {
  return foldText(word.slice(0, MAX_WORD_LENGTH))
    .replace(/^fitness station (?=.)| /g, '')
    .replace(/s$/, '');
}

const IDS = new Map(
  EQUIPMENT_IDS.flatMap((id) => [id, ...SPELLINGS[id].split(',')].map((word) => [keyOf(word), id])),
);
const GENERAL_KEYS = new Set(['', ...GENERAL_WORDS.split(',').map(keyOf)]);

/** Also reads OpenStreetMap's keys of the form `fitness_station:rings`. */
export function equipmentNamed(word: string): EquipmentId | undefined {
  return IDS.get(keyOf(word));
}

export function isGeneralWord(word: string): boolean {
  return GENERAL_KEYS.has(keyOf(word));
}
