import { closeSync, openSync, writeSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import type { OsmElement, OsmNode } from '@ows/core/stations/import/osm/elements';
import Pbf from 'pbf';

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function deltas(values: readonly number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

/** Field numbers are those of OpenStreetMap's osmformat.proto. */
function primitiveBlock(elements: readonly OsmElement[]): Uint8Array {
  const strings = new Map([['', 0]]);
  const numberOf = (text = ''): number => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const nodes = elements.filter((element): element is OsmNode => element.type === 'node');
  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    const tags: number[] = [];
    for (const node of nodes)
      tags.push(...(node.tags ? Object.entries(node.tags).flat().map(numberOf) : []), 0);
    pbf.writePackedVarint(10, tags);
  });
  const group = message((outer) => {
    if (nodes.length > 0) outer.writeBytesField(2, dense);
    for (const element of elements) {
      if (element.type === 'node') continue;
      const write = (_: unknown, pbf: Pbf): void => {
        pbf.writeVarintField(1, element.id);
        pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(numberOf));
        pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(numberOf));
        if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
        pbf.writePackedVarint(
          8,
          element.members.map(({ role }) => numberOf(role)),
        );
        pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
        pbf.writePackedVarint(
          10,
          element.members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
        );
      };
      outer.writeMessage(element.type === 'way' ? 3 : 4, write, null);
    }
  });
  return message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((_, text) => table.writeStringField(1, text))),
    );
    pbf.writeBytesField(2, group);
  });
}

/** Writes an .osm.pbf file from elements that come as nodes, then ways, then relations. */
export function writeExtract(path: string, elements: Iterable<OsmElement>, date = '2024-03-04'): void {
  const file = openSync(path, 'w');
  function writeBlock(type: string, content: Uint8Array): void {
    const blob = message((pbf) => {
      pbf.writeVarintField(2, content.length);
      pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
    });
    const header = message((pbf) => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);
    length.writeUInt32BE(header.length);
    writeSync(file, Buffer.concat([length, header, blob]));
  }

  writeBlock(
    'OSMHeader',
    message((pbf) => {
      for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) pbf.writeStringField(4, feature);
      pbf.writeVarintField(32, Date.parse(date) / 1000);
    }),
  );
  let block: OsmElement[] = [];
  for (const element of elements) {
    if (block[0] && (block.length === BLOCK_ELEMENTS || block[0].type !== element.type)) {
      writeBlock('OSMData', primitiveBlock(block));
      block = [];
    }
    block.push(element);
  }
  writeBlock('OSMData', primitiveBlock(block));
  closeSync(file);
}
