import { type StationFacts, stationFactsSchema, SURFACES } from '../../contract/station';
import { foldText } from '../placesText';
import { matchingHeadings } from './headings';
import { cleanLine, cleanName } from './siteNames';
import type { Fields } from './types';

const YES = /^(yes|y|true|x|ja|j|oui|si|sim|tak|kyllä|sí|sant|wahr|waar|vrai|✓|✔|0*[1-9]\d*([.,]0+)?)$/i;
const NO = /^(no|n|false|nej|nein|nee|nei|non|nie|não|ei|falskt|falsch|onwaar|faux|0+([.,]0+)?)$/i;
const LIMITED = /^(limited|partial|partly|begransat|delvis|eingeschrankt|teilweise|beperkt)$/;
/** OpenStreetMap's other ways to say that there is light. */
const LIT_AT_TIMES = /^(24\/7|automatic|sunset-|dusk-|interval|limited)/i;

const SURFACE_WORDS: Readonly<Record<(typeof SURFACES)[number], RegExp>> = {
  rubber: /rubber|tartan|gummi|epdm|caoutchouc|caucho/,
  woodchips: /wood ?chip|bark|mulch|hackschnitzel|houtsnippers|flis/,
  sand: /^(sand|zand|sable|arena)$/,
  gravel: /gravel|pebble|compacted|^(grus|kies|schotter|grind|gravier|stenmjol)$/,
  grass: /^(grass|gras|rasen|wiese|herbe|gazon|cesped)$/,
  earth: /^(earth|dirt|ground|soil|erde|jord|aarde|terre|tierra)$/,
  paved: /^(paved|asphalt|asfalt|concrete|beton|betong|paving|sett|tegels|klinkers|pflaster|tiles)\b/,
  wood: /^(wood|holz|tra|hout|bois|decking)$/,
};

export function readYesNo(text: string): boolean | undefined {
  const word = text.normalize('NFKC').replace(/\.$/, '');
  return YES.test(word) ? true : NO.test(word) ? false : undefined;
}

function readLink(text: string): string | undefined {
  const [first = ''] = text.split(/;\s*(?=https?:)/);
  return stationFactsSchema.shape.link.safeParse(first.replace(/^www\./i, 'https://$&')).data;
}

function readWheelchair(text: string): StationFacts['wheelchair'] {
  if (LIMITED.test(foldText(text))) return 'limited';
  const accessible = text === 'designated' || readYesNo(text);
  return accessible === undefined ? undefined : accessible ? 'yes' : 'no';
}

/** A number in such a column is a district's code. */
function readPlaceName(text: string): string | undefined {
  return (/\p{L}/u.test(text) && readYesNo(text) === undefined && cleanName(text)) || undefined;
}

type FactReaders = {
  readonly [Key in keyof StationFacts]-?: [heading: RegExp, read: (text: string) => StationFacts[Key]];
};

/** Headings are folded. A value that is not understood leaves the fact unknown. */
const READERS: FactReaders = {
  lit: [
    /^(lit|lights?|lighting|floodlit|belysning|beleuchtung|beleuchtet|licht|verlichting|verlicht|eclairage|iluminacion)$/,
    (text) => LIT_AT_TIMES.test(text) || readYesNo(text),
  ],
  surface: [
    /^(surface|ground|underlag|belag|bodenbelag|untergrund|ondergrond|revetement)$/,
    (text) => SURFACES.find((surface) => SURFACE_WORDS[surface].test(foldText(text))),
  ],
  shelter: [/^(covered|shelter|sheltered|roof|roofed|uberdacht|overdekt|couvert)$/, readYesNo],
  openingHours: [
    /^(opening hours|opening times|hours|oppettider|offnungszeiten|openingstijden|horaires)$/,
    // Cut short, they would say something else.
    (text) => stationFactsSchema.shape.openingHours.safeParse(cleanLine(text, 1000)).data,
  ],
  fee: [/^(fee|avgift|gebuhr|kostenpflichtig|payant)$/, readYesNo],
  wheelchair: [
    /^(wheelchair( access(ible)?)?|rullstolsanpassa[dt]|rollstuhl\w*|barrierefrei|rolstoel\w*)$/,
    readWheelchair,
  ],
  water: [/^(drinking water|water|dricksvatten|trinkwasser|drinkwater|eau potable)$/, readYesNo],
  toilets: [/^(toilets?|wc|restrooms?|toalett(er)?|toiletten?|toilettes)$/, readYesNo],
  park: [/^(park|parc|parque)( ?(name|namn|naam))?$/, readPlaceName],
  town: [
    /^(addr city|town|city|municipality|kommun|ort|stad|stadt|gemeinde|gemeente|woonplaats|ville|commune)( ?(name|namn))?$/,
    readPlaceName,
  ],
  directions: [
    /^(directions|how to get there|vagbeskrivning|wegbeschreibung|anfahrt|routebeschrijving)$/,
    (text) => cleanLine(text, 300) ?? undefined,
  ],
  link: [
    /^((contact )?(website|url)|web|webpage|homepage|link|lank|webbplats|hemsida|webseite)( for mer information)?$/,
    readLink,
  ],
};

/** Gives what reads a row's facts, each from the first column that states it. */
export function factsReader(headings: readonly string[]): (fields: Fields) => StationFacts {
  const columns = Object.entries(READERS).flatMap(([key, [pattern, read]]) =>
    matchingHeadings(headings, [pattern])
      .slice(0, 5)
      .map((heading) => ({ key, heading, read })),
  );
  return (fields) => {
    const facts: Record<string, unknown> = {};
    for (const { key, heading, read } of columns) {
      const text = fields.get(heading);
      const value = text === undefined || key in facts ? undefined : read(text);
      if (value !== undefined) facts[key] = value;
    }
    return facts;
  };
}

export const DATE_HEADINGS = [
  /\b(modified|modifierad|updated?|upd|changed|edited|geandert|aktualisiert|gewijzigd|timestamp|check date|survey date)\b/,
];

/** Only dates with the year first, since 01/02/2024 has two readings. A day is held as its noon. */
export function readDate(text: string): string | undefined {
  const [, year, , month, day] =
    /^(19[7-9]\d|20\d\d)([-/.]?)(\d\d)\2(\d\d)(?:$|[T\s]|\d{6}$)/.exec(text) ?? [];
  const instant = `${year}-${month}-${day}T12:00:00.000Z`;
  return new Date(instant).getUTCDate() === Number(day) ? instant : undefined;
}

export function latestDate(dates: readonly (string | null | undefined)[]): string | undefined {
  return dates.reduce<string | undefined>(
    (latest, date) => (date && date > (latest ?? '') ? date : latest),
    undefined,
  );
}
