import type { LatLon } from '../../geo';
import { MappedGround } from '../coverage';
import { middleOf } from '../geometry';
import { isTaggedAsStation } from '../sites';
import { refuseTooManyRows, type Fields, type SourceRow, type SourceTable } from '../types';
import { type Extract, type OsmElement, osmIdOf, outerWaysOf, Shapes, type Tags } from './elements';
import { Neighbourhood } from './surroundings';
import { type PlacedStation, placeOnTrails, type Route } from './trails';

function fieldsOf(tags: Tags = {}): Fields {
  return new Map(Object.entries(tags as Record<string, string>));
}

function isStation(tags: Tags): boolean {
  const couldBe = tags.leisure ?? tags.sport ?? tags.fitness_station ?? tags.route;
  return couldBe !== undefined && isTaggedAsStation(fieldsOf(tags));
}

/** The stations of an OpenStreetMap extract, with their trails and surroundings. Memory holds little but these. */
export async function readExtract(extract: Extract): Promise<SourceTable> {
  const shapes = new Shapes(extract);
  const neighbourhood = new Neighbourhood(extract, shapes);
  const ground = new MappedGround();
  const found: { element: OsmElement; date?: string }[] = [];
  let hasRoads = false;
  await extract.readAll((element, editedAt) => {
    if (element.type === 'node') ground.add(element);
    const { tags } = element;
    if (!tags) return;
    hasRoads ||= element.type === 'way' && tags.highway === 'residential';
    if (isStation(tags)) refuseTooManyRows(found.push({ element, date: editedAt() }));
    else neighbourhood.notice(element, tags);
  });

  const elements = found.map(({ element }) => element);
  const waysOf = (element: OsmElement): number[] => (element.type === 'relation' ? outerWaysOf(element) : []);
  await shapes.loadWays([...elements, ...neighbourhood.parks].flatMap(waysOf));
  await shapes.loadNodes([
    ...elements.flatMap((element) => shapes.refsOf(element).flat()),
    ...neighbourhood.probes(),
  ]);

  const isRoute = (element: OsmElement): element is Route =>
    element.type !== 'node' && element.tags?.route === 'fitness_trail';
  const pins = new Map<OsmElement, LatLon>();
  for (const element of elements) {
    const points = shapes.linesOf(element).flat();
    if (points[0]) pins.set(element, isRoute(element) ? points[0] : middleOf(points));
  }
  const around = await neighbourhood.around([...pins.values()]);
  const placed = new Map(
    [...pins].map(([element, position], index): [OsmElement, PlacedStation] => [
      element,
      { position, surroundings: around[index]! },
    ]),
  );

  // Mappers may tag each way of a route as the route too. Relations go first, and speak for their ways.
  const relations = elements.filter(isRoute).filter(({ type }) => type === 'relation');
  const inRelations = new Set(relations.flatMap(waysOf));
  const routes = [
    ...relations,
    ...elements.filter(isRoute).filter(({ type, id }) => type === 'way' && !inRelations.has(id)),
  ];
  const stations = new Map(
    [...placed].flatMap(([element, station]) =>
      isRoute(element) ? [] : [[osmIdOf(element), station] as const],
    ),
  );
  const { memberships, empty } = placeOnTrails(routes, stations, shapes);

  // A trail whose stops nobody has mapped is one station, at its start.
  const withoutStops = new Set<OsmElement>(empty);
  const rows = found
    .filter(({ element }) => !isRoute(element) || withoutStops.has(element))
    .map(({ element, date }): SourceRow => {
      const osmId = osmIdOf(element);
      const { position = { problem: 'its nodes are not in the extract' }, surroundings } =
        placed.get(element) ?? {};
      return {
        label: osmId,
        osmId,
        fields: fieldsOf(element.tags),
        position,
        surroundings,
        date,
        onTrail: memberships.get(osmId),
      };
    });
  const headings = [...new Set(rows.flatMap(({ fields }) => [...fields.keys()]))];
  // A file that was filtered down to its stations does not show its area.
  return { headings, rows, covers: hasRoads ? ground.covers : undefined };
}
