import type { ModelInput } from '@ows/core/pose/models';
import { WARP_CAPACITY } from '@ows/core/pose/warp';

import { TfliteGraph, type GraphTensor } from './tfliteGraph';

type Elementwise = 'add' | 'sub' | 'mul' | 'minimum' | 'maximum' | 'floor' | 'abs';

/** `cropInto` as a TFLite graph. Its inputs are `WarpInputs`, in order. */
export function buildWarpModel({ size, black, blackOutside }: ModelInput): Uint8Array {
  const graph = new TfliteGraph();
  const each = (name: Elementwise, ...inputs: GraphTensor[]): GraphTensor => {
    const channels = Math.max(...inputs.map(({ shape }) => shape.at(-1)!));
    return graph.apply(name, inputs, [size, size, channels]);
  };
  const [zero, one] = [graph.scalar(0), graph.scalar(1)];

  const axis = (): Record<'wanted' | 'inside' | 'whole' | 'fraction', GraphTensor> => {
    const wanted = each('add', graph.input([1, size, 1]), graph.input([size, 1, 1]));
    const inside = each('minimum', each('maximum', wanted, zero), graph.input([1]));
    const whole = each('floor', inside);
    return { wanted, inside, whole, fraction: each('sub', inside, whole) };
  };
  const pixels = graph.input([WARP_CAPACITY, 4], 'uint8');
  const x = axis();
  const y = axis();
  const stride = graph.input([1]);
  const low = graph.input([1]);
  const gain = graph.input([1]);
  const reach = graph.input([1]);
  const perReach = graph.input([1]);
  const channelMix = graph.input([3, 4]);

  // Indices are worked out as floats, which are exact up to 2²⁴ and have the fast kernels.
  const pixelsAt = (index: GraphTensor): GraphTensor => {
    const indices = graph.apply('cast', [index], index.shape, 'int32');
    const bytes = graph.apply('gatherNd', [pixels, indices], [size, size, 4], 'uint8');
    return graph.apply('cast', [bytes], bytes.shape);
  };
  const blend = (from: GraphTensor, to: GraphTensor, fraction: GraphTensor): GraphTensor =>
    each('add', from, each('mul', each('sub', to, from), fraction));
  const half = graph.scalar(0.5);
  const [across, down] = [x, y].map(({ fraction }) =>
    each('add', each('mul', each('sub', fraction, half), perReach), half),
  );
  const rowAt = (index: GraphTensor): GraphTensor =>
    blend(pixelsAt(index), pixelsAt(each('add', index, reach)), across!);

  const topLeft = each('add', each('mul', y.whole, stride), x.whole);
  const below = graph.apply('mul', [stride, reach], [1]);
  let colour = blend(rowAt(topLeft), rowAt(each('add', topLeft, below)), down!);
  colour = each(
    'minimum',
    each('maximum', each('mul', each('sub', colour, low), gain), zero),
    graph.scalar(255),
  );
  if (blackOutside) {
    const [beyondX, beyondY] = [x, y].map(({ wanted, inside }) => each('abs', each('sub', wanted, inside)));
    colour = each('mul', colour, each('maximum', each('sub', each('sub', one, beyondX!), beyondY!), zero));
  }
  const rgb = graph.apply('fullyConnected', [colour, channelMix], [size * size, 3]);
  return graph.toBytes(black === 0 ? rgb : graph.apply('add', [rgb, graph.scalar(black)], rgb.shape));
}
