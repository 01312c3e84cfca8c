import { ByteBuffer } from 'flatbuffers';

import { FIELD } from './tfliteSchema';

/**
 * Removes one output from a TFLite model, with the operators and weights that only it needs. The file is
 * edited in place, so everything else keeps its bytes; dead weights become zeros, which compress away.
 */
export function dropOutput(model: Uint8Array, isDropped: (shape: number[]) => boolean): Uint8Array {
  const bytes = new Uint8Array(model);
  const file = new ByteBuffer(bytes);

  const vector = (table: number, field: number): { start: number; length: number } => {
    const offset = file.__offset(table, 4 + 2 * field);
    if (offset === 0) return { start: 0, length: 0 };
    return { start: file.__vector(table + offset), length: file.__vector_len(table + offset) };
  };
  const slots = (table: number, field: number): number[] => {
    const { start, length } = vector(table, field);
    return Array.from({ length }, (_, index) => start + 4 * index);
  };
  const ints = (table: number, field: number): number[] =>
    slots(table, field).map((at) => file.readInt32(at));
  const tables = (table: number, field: number): number[] =>
    slots(table, field).map((at) => file.__indirect(at));
  const shorten = (table: number, field: number, kept: number[], relative: boolean): void => {
    const { start } = vector(table, field);
    file.writeInt32(start - 4, kept.length);
    kept.forEach((value, index) => {
      const at = start + 4 * index;
      file.writeInt32(at, relative ? value - at : value);
    });
  };

  const root = file.__indirect(0);
  const graph = tables(root, FIELD.model.subgraphs)[0]!;
  const tensors = tables(graph, FIELD.subgraph.tensors);
  const outputs = ints(graph, FIELD.subgraph.outputs);
  const keptOutputs = outputs.filter((tensor) => !isDropped(ints(tensors[tensor]!, FIELD.tensor.shape)));
  if (keptOutputs.length !== outputs.length - 1) throw new Error('Exactly one output must match.');

  // Operators are stored in the order that they run, so one pass backwards finds all that are needed.
  const needed = new Set(keptOutputs);
  const keptOperators: number[] = [];
  for (const operator of tables(graph, FIELD.subgraph.operators).reverse()) {
    if (!ints(operator, FIELD.operator.outputs).some((tensor) => needed.has(tensor))) continue;
    keptOperators.unshift(operator);
    for (const tensor of ints(operator, FIELD.operator.inputs)) needed.add(tensor);
  }
  shorten(graph, FIELD.subgraph.outputs, keptOutputs, false);
  shorten(graph, FIELD.subgraph.operators, keptOperators, true);

  const bufferOf = (tensor: number): number => {
    const offset = file.__offset(tensor, 4 + 2 * FIELD.tensor.buffer);
    return offset === 0 ? 0 : file.readUint32(tensor + offset);
  };
  const neededBuffers = new Set(tensors.filter((_, index) => needed.has(index)).map(bufferOf));
  const buffers = tables(root, FIELD.model.buffers);
  for (const buffer of tensors.map(bufferOf).filter((index) => !neededBuffers.has(index))) {
    const { start, length } = vector(buffers[buffer]!, FIELD.buffer.data);
    bytes.fill(0, start, start + length);
  }
  return bytes;
}
