import { Builder } from 'flatbuffers';

import { FIELD, OPERATOR, TENSOR_TYPE } from './tfliteSchema';

type TensorType = keyof typeof TENSOR_TYPE;
type OperatorName = keyof typeof OPERATOR;

export interface GraphTensor {
  readonly index: number;
  readonly shape: readonly number[];
  readonly type: TensorType;
  readonly constant?: number;
}

const SCHEMA_VERSION = 3;
const TABLE_FIELDS = 5;

/** Writes a TFLite model of operators that need no options. */
export class TfliteGraph {
  private readonly tensors: GraphTensor[] = [];
  private readonly inputs: number[] = [];
  private readonly operators: { name: OperatorName; inputs: number[]; output: number }[] = [];

  input(shape: number[], type: TensorType = 'float32'): GraphTensor {
    this.inputs.push(this.tensors.length);
    return this.add({ shape, type });
  }

  scalar(constant: number): GraphTensor {
    return this.add({ shape: [1], type: 'float32', constant });
  }

  apply(
    name: OperatorName,
    inputs: GraphTensor[],
    shape: readonly number[],
    type: TensorType = 'float32',
  ): GraphTensor {
    this.operators.push({ name, inputs: inputs.map(({ index }) => index), output: this.tensors.length });
    return this.add({ shape, type });
  }

  toBytes(output: GraphTensor): Uint8Array {
    const builder = new Builder();
    const table = (offsets: Record<number, number>, addScalars?: () => void): number => {
      builder.startObject(TABLE_FIELDS);
      for (const [field, offset] of Object.entries(offsets)) builder.addFieldOffset(Number(field), offset, 0);
      addScalars?.();
      return builder.endObject();
    };
    const vector = (values: readonly number[], add: 'addInt32' | 'addOffset' | 'addInt8'): number => {
      // Kernels read constants with 16-byte vector loads.
      if (add === 'addInt8') builder.startVector(1, values.length, 16);
      else builder.startVector(4, values.length, 4);
      for (const value of [...values].reverse()) builder[add](value);
      return builder.endVector();
    };

    // Buffer 0 is the empty one that every computed tensor names.
    const buffers = [table({})];
    const tensors = this.tensors.map(({ index, shape, type, constant }) => {
      if (constant !== undefined) {
        const data = [...new Int8Array(Float32Array.of(constant).buffer)];
        buffers.push(table({ [FIELD.buffer.data]: vector(data, 'addInt8') }));
      }
      const offsets = {
        [FIELD.tensor.shape]: vector(shape, 'addInt32'),
        [FIELD.tensor.name]: builder.createString(`t${String(index).padStart(3, '0')}`),
      };
      return table(offsets, () => {
        builder.addFieldInt8(FIELD.tensor.type, TENSOR_TYPE[type], 0);
        builder.addFieldInt32(FIELD.tensor.buffer, constant === undefined ? 0 : buffers.length - 1, 0);
      });
    });
    const used = [...new Set(this.operators.map(({ name }) => name))];
    const codes = used.map((name) =>
      table({}, () => {
        builder.addFieldInt8(FIELD.operatorCode.legacyCode, OPERATOR[name], 0);
        builder.addFieldInt32(FIELD.operatorCode.code, OPERATOR[name], 0);
      }),
    );
    const operators = this.operators.map((operator) =>
      table(
        {
          [FIELD.operator.inputs]: vector(operator.inputs, 'addInt32'),
          [FIELD.operator.outputs]: vector([operator.output], 'addInt32'),
        },
        () => builder.addFieldInt32(FIELD.operator.codeIndex, used.indexOf(operator.name), 0),
      ),
    );
    const subgraph = table({
      [FIELD.subgraph.tensors]: vector(tensors, 'addOffset'),
      [FIELD.subgraph.inputs]: vector(this.inputs, 'addInt32'),
      [FIELD.subgraph.outputs]: vector([output.index], 'addInt32'),
      [FIELD.subgraph.operators]: vector(operators, 'addOffset'),
    });
    const model = table(
      {
        [FIELD.model.operatorCodes]: vector(codes, 'addOffset'),
        [FIELD.model.subgraphs]: vector([subgraph], 'addOffset'),
        [FIELD.model.buffers]: vector(buffers, 'addOffset'),
      },
      () => builder.addFieldInt32(FIELD.model.version, SCHEMA_VERSION, 0),
    );
    builder.finish(model, 'TFL3');
    return builder.asUint8Array();
  }

  private add(tensor: Omit<GraphTensor, 'index'>): GraphTensor {
    const added = { ...tensor, index: this.tensors.length };
    this.tensors.push(added);
    return added;
  }
}
