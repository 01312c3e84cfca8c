import { CONVERT_TO_DEGREES } from './degrees';
import { readDate } from './facts';
import { isRecord, pinOf, readPair } from './geometry';
import {
  ImportRefusal,
  quoted,
  refuseTooManyRows,
  type Fields,
  type SourceRow,
  type SourceTable,
} from './types';

/** WGS 84, and the European and American datums that lie within two metres of it. */
const DEGREE_SYSTEMS = /CRS:?84|\b(4326|4979|4258|4269)\b/i;
/** One pair of GDAL's `other_tags`: "key"=>"value". */
const HSTORE_PAIR = /"((?:[^"\\]|\\.){1,255})"=>"((?:[^"\\]|\\.){0,255})"/g;
const OSM_ID = /^(n|w|r|node\/|way\/|relation\/)(\d{1,15})$/;
const OSM_TYPES: Readonly<Record<string, string>> = { n: 'node', w: 'way', r: 'relation' };

function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(';');
  return typeof value === 'object' || value === undefined ? '' : String(value).trim();
}

function entriesOf(properties: unknown): [string, string][] {
  if (!isRecord(properties)) return [];
  const tags = isRecord(properties.tags) ? properties.tags : {};
  const packed = [...textOf(properties.other_tags).matchAll(HSTORE_PAIR)];
  return [
    ...Object.entries({ ...properties, ...tags }).map(([key, value]): [string, string] => [
      key.trim(),
      textOf(value),
    ]),
    ...packed.map(([, key, value]): [string, string] => [key!, value!.replace(/\\(.)/g, '$1')]),
  ];
}

/** Overpass, osmium and GDAL each write the id their own way. */
function osmIdOf(feature: Record<string, unknown>, fields: Fields): string | undefined {
  const [ownId, gdalWay, gdalOther] = [textOf(feature.id), fields.get('osm_way_id'), fields.get('osm_id')];
  const shape = isRecord(feature.geometry) ? textOf(feature.geometry.type) : '';
  const gdalType = shape === 'Point' ? 'n' : shape === 'LineString' ? 'w' : 'r';
  const spellings = [
    fields.get('@id'),
    `${fields.get('@type')}/${fields.get('@id')}`,
    `${textOf(feature.type)}/${ownId}`,
    // A short id such as "n1" could be anyone's, so it needs a tag of OpenStreetMap's beside it.
    ownId.includes('/') || fields.has('leisure') ? ownId : undefined,
    `w${gdalWay}`,
    `${gdalType}${gdalOther}`,
  ];
  for (const spelling of spellings) {
    const [, type, number] = OSM_ID.exec(spelling ?? '') ?? [];
    if (type) return `${OSM_TYPES[type[0]!]}/${number}`;
  }
  return undefined;
}

/** Overpass's own JSON has `lat` and `lon` on a node, and a `center` on the rest. */
function positionOf(feature: Record<string, unknown>, fields: Fields): SourceRow['position'] {
  if (isRecord(feature.geometry))
    return pinOf(feature.geometry, fields.has('leisure') && !fields.has('route'));
  const point = isRecord(feature.center) ? feature.center : feature;
  return readPair(point.lon, point.lat);
}

function featuresOf(json: unknown): unknown[] {
  if (Array.isArray(json)) return json;
  if (isRecord(json)) {
    const crs = isRecord(json.crs) && isRecord(json.crs.properties) ? textOf(json.crs.properties.name) : '';
    if (crs && !DEGREE_SYSTEMS.test(crs)) {
      throw new ImportRefusal(
        `The positions are in ${quoted(crs)}, not in WGS 84 degrees. ${CONVERT_TO_DEGREES}`,
      );
    }
    const list = json.features ?? json.elements;
    if (Array.isArray(list)) return list;
    if (json.type === 'Feature') return [json];
  }
  throw new ImportRefusal('The file is JSON but not GeoJSON: it has no list of "features".');
}

export function readGeoJsonTable(json: unknown): SourceTable {
  const features = featuresOf(json);
  refuseTooManyRows(features.length);
  const headings = new Set<string>();
  const rows = features.map((item, index): SourceRow => {
    const feature = isRecord(item) ? item : {};
    const entries = entriesOf(feature.properties ?? feature.tags);
    for (const [heading] of entries) headings.add(heading);
    const fields = new Map(entries.filter(([, value]) => value !== ''));
    const osmId = osmIdOf(feature, fields);
    return {
      label: `feature ${index + 1}${osmId ? ` (${osmId})` : ''}`,
      position: positionOf(feature, fields),
      fields,
      osmId,
    };
  });
  // Overpass dates its answers.
  const { timestamp, osm3s } = isRecord(json) ? json : ({} as Record<string, unknown>);
  return {
    headings: [...headings],
    rows,
    date: readDate(textOf(isRecord(osm3s) ? osm3s.timestamp_osm_base : timestamp)),
  };
}
