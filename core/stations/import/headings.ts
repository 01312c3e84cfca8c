import { foldText } from '../placesText';
import { ImportRefusal, quoted } from './types';

/** Patterns over folded headings, the surest first. */
export const HEADINGS = {
  lat: [
    /\b(lat|latitude?|latitudine|breitengrad|breite|breddgrad)\b/,
    /^((point|coord|coordinate|geo|koordinat|wgs84) )?y( (coord|coordinate|wgs84))?$/,
    /\b(north|northing)\b/,
    /^geometry coordinates 1$/,
  ],
  lon: [
    /\b(lon|lng|long|longitude?|longitudine|langengrad|laengengrad|langd?grad)\b/,
    /^((point|coord|coordinate|geo|koordinat|wgs84) )?x( (coord|coordinate|wgs84))?$/,
    /\b(east|easting)\b/,
    /^geometry coordinates 0$/,
  ],
  /** Both degrees in one cell. */
  point: [
    /^(wkt|geometry|geom|the geom|shape|geo point( 2d)?|lat ?(lon|lng|long)|(lon|lng|long) ?lat|(geometry )?coordinates|position|location)$/,
  ],
  name: [
    /^(name|namn|navn|naam|nimi|nom|nombre|nome|nazwa|title|bezeichnung)$/,
    /^(station|site|gym|facility|park|location|place) ?(name)?$/,
    /^(?!.*\b(old|alt|owner|operator|agare|contact|user|file|street|city|district|county|wikipedia)\b)(.* )?(name|namn|nom|nombre)$/,
  ],
  type: [/^(station )?(type|typ|kind|category)$/],
  equipment: [
    /^(equipments?|fitness station|apparatus|gerate|ausstattung|utrustning|redskap|equipements?|agres)$/,
  ],
} as const;

/** Without the prefix that flattening JSON into a table leaves: "properties.name". */
export function foldHeading(heading: string): string {
  return foldText(
    heading.replace(/^(properties|attributes|fields|tags)[._/]/i, '').replace(/([a-z])([A-Z])/g, '$1 $2'),
  );
}

export function matchingHeadings(headings: readonly string[], patterns: readonly RegExp[]): string[] {
  const folded = headings.map(foldHeading);
  return [
    ...new Set(patterns.flatMap((pattern) => headings.filter((_, index) => pattern.test(folded[index]!)))),
  ];
}

export function listHeadings(headings: readonly string[]): string {
  return headings.filter(Boolean).slice(0, 30).map(quoted).join(', ') || 'none';
}

export function findHeading(headings: readonly string[], wanted: string): string | undefined {
  return headings.includes(wanted)
    ? wanted
    : headings.find((heading) => foldText(heading) === foldText(wanted));
}

/** The column that the operator named, which must exist, or else those whose headings fit. */
export function chooseHeadings(
  headings: readonly string[],
  patterns: readonly RegExp[],
  wanted?: string,
): string[] {
  if (wanted === undefined) return matchingHeadings(headings, patterns);
  const heading = findHeading(headings, wanted);
  if (heading === undefined) {
    throw new ImportRefusal(
      `There is no column ${quoted(wanted)}. The columns are ${listHeadings(headings)}.`,
    );
  }
  return [heading];
}
