/** The few numbers that we need from TFLite's schema.fbs: field positions, tensor types and operator codes. */
export const FIELD = {
  model: { version: 0, operatorCodes: 1, subgraphs: 2, buffers: 4 },
  operatorCode: { legacyCode: 0, code: 3 },
  subgraph: { tensors: 0, inputs: 1, outputs: 2, operators: 3 },
  tensor: { shape: 0, type: 1, buffer: 2, name: 3 },
  operator: { codeIndex: 0, inputs: 1, outputs: 2 },
  buffer: { data: 0 },
} as const;

export const TENSOR_TYPE = { float32: 0, int32: 2, uint8: 3 } as const;

export const OPERATOR = {
  add: 0,
  floor: 8,
  fullyConnected: 9,
  mul: 18,
  sub: 41,
  cast: 53,
  maximum: 55,
  minimum: 57,
  abs: 101,
  gatherNd: 107,
} as const;
