import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import { readDate } from '@ows/core/stations/import/facts';
import { type Extract, type OsmElement, READINGS } from '@ows/core/stations/import/osm/elements';
import { readExtract } from '@ows/core/stations/import/osm/extractTable';
import { ImportRefusal, type SourceTable } from '@ows/core/stations/import/types';
import { OSMTransform, parse } from 'osm-pbf-parser-node';

const CHUNK_BYTES = 2 ** 20;
/** The format's own limit. */
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const DECODE = {
  positions: new OSMTransform({ withTags: false }),
  tags: new OSMTransform({ withTags: true }),
  edits: new OSMTransform({ withTags: false, withInfo: true }),
};

interface Header {
  readonly required_features: string[];
  readonly osmosis_replication_timestamp: number;
}

/** The least and greatest id of each type in a block. */
type IdRanges = Partial<Record<OsmElement['type'], [least: number, most: number]>>;

function decode(block: Buffer, how: OSMTransform): OsmElement[] {
  return parse(inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES }), how) as OsmElement[];
}

function dayOf(ms: number | undefined): string | undefined {
  return ms ? readDate(new Date(ms).toISOString()) : undefined;
}

/** The parser takes a block's edit details all or not at all, and some extracts leave a few out. */
function editTimes(block: Buffer): (number | undefined)[] {
  try {
    return decode(block, DECODE.edits).map(
      (element) => (element as { info?: { timestamp?: number } }).info?.timestamp,
    );
  } catch {
    return [];
  }
}

function holdsAny(sorted: Float64Array, [least, most]: readonly [number, number]): boolean {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < least) low = middle + 1;
    else high = middle;
  }
  return (sorted[low] ?? Infinity) <= most;
}

/** `onProgress` is given the share of all the reading that is done. */
export async function readPbfFile(
  path: string,
  bytes: number,
  onProgress: (share: number) => void,
): Promise<SourceTable> {
  const ranges: IdRanges[] = [];
  let date: string | undefined;
  let readings = 0;

  function takeHeader({ required_features: features, osmosis_replication_timestamp: seconds }: Header): void {
    const unknown = features.find((feature) => !KNOWN_FEATURES.includes(feature));
    if (unknown)
      throw new ImportRefusal(
        `The extract needs ${JSON.stringify(unknown)}. Use a plain one, without history.`,
      );
    date = dayOf(seconds * 1000);
  }

  async function eachBlock(visit: (block: Buffer, number: number) => void): Promise<void> {
    const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
    // The parser throws as it is written to. Only from a generator does a pipeline catch that.
    async function* chunks(): AsyncGenerator<Buffer> {
      yield* file;
    }
    try {
      await pipeline(
        chunks,
        new OSMTransform({ writeRaw: true }),
        async (blocks: AsyncIterable<Buffer | [Header]>) => {
          let number = 0;
          for await (const block of blocks) {
            if (Array.isArray(block)) takeHeader(block[0]);
            else visit(block, number++);
            onProgress((readings + file.bytesRead / bytes) / READINGS);
          }
        },
      );
    } catch (error) {
      if (error instanceof ImportRefusal) throw error;
      throw new ImportRefusal(
        `The extract is cut short, damaged or not zlib-compressed (${(error as Error).message}). Download it again.`,
      );
    }
    readings++;
  }

  function readSome<Element extends OsmElement>(
    type: Element['type'],
    visit: (element: Element) => void,
    ids?: ReadonlySet<number>,
  ): Promise<void> {
    const sorted = ids && Float64Array.from(ids).sort();
    return eachBlock((block, number) => {
      const range = ranges[number]?.[type];
      if (!range || (sorted && !holdsAny(sorted, range))) return;
      for (const element of decode(block, type === 'way' && !ids ? DECODE.tags : DECODE.positions)) {
        if (element.type === type && (!ids || ids.has(element.id))) visit(element as Element);
      }
    });
  }

  const extract: Extract = {
    readAll: (visit) =>
      eachBlock((block, number) => {
        const ofBlock: IdRanges = (ranges[number] = {});
        let [index, times]: [number, ReturnType<typeof editTimes>?] = [0];
        const editedAt = (): string | undefined => dayOf((times ??= editTimes(block))[index]);
        for (const element of decode(block, DECODE.tags)) {
          const range = (ofBlock[element.type] ??= [element.id, element.id]);
          range[0] = Math.min(range[0], element.id);
          range[1] = Math.max(range[1], element.id);
          visit(element, editedAt);
          index++;
        }
      }),
    readNodes: (visit, ids) => readSome('node', visit, ids),
    readWays: (visit, ids) => readSome('way', visit, ids),
  };
  return { ...(await readExtract(extract)), date };
}
