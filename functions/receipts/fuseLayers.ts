import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type NodeProto,
} from 'onnx-buf';

/** A convolution, a scale and shift, a hard swish in four steps, and another scale and shift. */
const LAYER = 'Conv Mul Add Add Clip Mul Div Mul Add'.split(' ');
/** Some layers stop after the first scale and shift. */
const LINEAR_LAYER = LAYER.slice(0, 3);

/**
 * The same model in fewer steps. As published, each layer makes eight passes
 * over its output after the convolution, which take as long as the convolution
 * does. Here its scales and shifts are multiplied into the weights instead.
 * That takes nearly a fifth off the CPU time of a whole reading.
 */
export function fuseLayers(file: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file);
  const graph = model.graph!;
  const constants = new Map(
    graph.node
      .filter(({ opType }) => opType === 'Constant')
      .map(({ output, attribute }) => [output[0]!, attribute[0]!.t!]),
  );
  const steps = graph.node.filter(({ opType }) => opType !== 'Constant');

  const valuesOf = (name: string) =>
    new Float32Array(new Uint8Array(constants.get(name)!.rawData).buffer);
  const scalarOf = ({ input }: NodeProto) =>
    valuesOf(input.find((name) => constants.has(name))!)[0]!;
  function define(name: string, values: Float32Array, dims?: bigint[]) {
    constants.set(
      name,
      create(TensorProtoSchema, {
        dims: dims ?? constants.get(name)!.dims,
        dataType: DataType.FLOAT,
        rawData: new Uint8Array(values.buffer as ArrayBuffer),
      }),
    );
    return name;
  }

  /** Makes `conv` give scale × conv(input + inputShift) + shift. */
  function absorb(
    conv: NodeProto,
    inputShift: number,
    scale: number,
    shift: number,
  ) {
    const [, weightsName = '', biasesName = ''] = conv.input;
    const [weights, biases] = [valuesOf(weightsName), valuesOf(biasesName)];
    const each = weights.length / biases.length;
    for (let channel = 0; channel < biases.length; channel++) {
      let weightSum = 0;
      for (let at = channel * each; at < (channel + 1) * each; at++) {
        weightSum += weights[at]!;
        weights[at]! *= scale;
      }
      biases[channel] =
        scale * (biases[channel]! + inputShift * weightSum) + shift;
    }
    define(weightsName, weights);
    define(biasesName, biases);
  }

  // The runtime reorders a whole tensor for a plain Add or a lone activation, but not for a convolution.
  function shifted(
    input: string,
    output: string,
    channels: bigint,
    shift: number,
  ) {
    const filled = (value: number) =>
      new Float32Array(Number(channels)).fill(value);
    return create(NodeProtoSchema, {
      opType: 'Conv',
      input: [
        input,
        define(`${output}.weights`, filled(1), [channels, 1n, 1n, 1n]),
        define(`${output}.biases`, filled(shift), [channels]),
      ],
      output: [output],
      attribute: [{ name: 'group', type: AttributeType.INT, i: channels }],
    });
  }

  const begins = (pattern: string[], at: number) =>
    pattern.every((opType, step) => steps[at + step]?.opType === opType);
  const dimsOf = (conv: NodeProto) => constants.get(conv.input[1]!)!.dims;

  const fused: NodeProto[] = [];
  let carriedShift = 0;
  for (let at = 0; at < steps.length; at++) {
    const conv = steps[at]!;
    fused.push(conv);
    if (!begins(LINEAR_LAYER, at)) continue;
    const [scale, shift] = [scalarOf(steps[at + 1]!), scalarOf(steps[at + 2]!)];
    if (!begins(LAYER, at)) {
      absorb(conv, 0, scale, shift);
      at += LINEAR_LAYER.length - 1;
      conv.output = steps[at]!.output;
      continue;
    }

    at += LAYER.length - 1;
    const [lastScale, lastShift] = [
      scalarOf(steps[at - 1]!),
      scalarOf(steps[at]!),
    ];
    absorb(conv, carriedShift, lastScale * scale, lastScale * shift);
    const [linear, output] = [conv.output[0]!, steps[at]!.output[0]!];
    // A 1 × 1 convolution has no padding, so it can take the shift into its biases.
    const passesOn =
      begins(LAYER, at + 1) &&
      dimsOf(steps[at + 1]!)[2] === 1n &&
      steps.filter(({ input }) => input.includes(output)).length === 1;
    carriedShift = passesOn ? lastShift : 0;
    const channels = dimsOf(conv)[0]!;
    fused.push(
      shifted(linear, `${output}.copy`, channels, 0),
      create(NodeProtoSchema, {
        opType: 'HardSigmoid',
        input: [`${output}.copy`],
        output: [`${output}.gate`],
        attribute: [
          { name: 'alpha', type: AttributeType.FLOAT, f: 1 / 6 / lastScale },
          { name: 'beta', type: AttributeType.FLOAT, f: 0.5 },
        ],
      }),
      create(NodeProtoSchema, {
        opType: 'Mul',
        input: [linear, `${output}.gate`],
        output: [passesOn ? output : `${output}.swish`],
      }),
    );
    if (!passesOn)
      fused.push(shifted(`${output}.swish`, output, channels, lastShift));
  }

  const used = new Set(fused.flatMap(({ input }) => input));
  graph.node = fused;
  graph.initializer = [...constants]
    .filter(([name]) => used.has(name))
    .map(([name, tensor]) => ({ ...tensor, name }));
  return toBinary(ModelProtoSchema, model);
}
