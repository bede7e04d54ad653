import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onnx } from 'onnx-proto';

const SAMPLE_RATE = 22050;
const SAMPLES_PER_LETTER = SAMPLE_RATE / 10;

const { FLOAT, INT64 } = onnx.TensorProto.DataType;

function defineTensor(name: string, elemType: number, shape: string[]) {
  const dim = shape.map(dimParam => ({ dimParam }));
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
}

function defineNode(
  opType: string,
  input: string[],
  output: string,
  integers = {},
) {
  const attribute = Object.entries(integers).map(([name, i]) => ({
    name,
    i,
    type: onnx.AttributeProto.AttributeType.INT,
  }));
  return { opType, input, output: [output], attribute };
}

/** Has the signature of a VITS model. It hums 0.1 s a letter, at an amplitude of 0.1 times the speaker id. */
function encodeModel() {
  const tone = Array.from(
    { length: SAMPLES_PER_LETTER },
    (_, index) => 0.1 * Math.sin((2 * Math.PI * 220 * index) / SAMPLE_RATE),
  );
  const metadata = {
    model_type: 'vits',
    comment: 'test',
    language: 'French',
    frontend: 'characters',
    sample_rate: SAMPLE_RATE,
    n_speakers: 5,
    add_blank: 0,
    use_eos_bos: 0,
  };
  return onnx.ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 13 }],
    metadataProps: Object.entries(metadata).map(([key, value]) => ({
      key,
      value: String(value),
    })),
    graph: {
      name: 'hum',
      input: [
        defineTensor('x', INT64, ['batch', 'letters']),
        defineTensor('x_length', INT64, ['batch']),
        defineTensor('noise_scale', FLOAT, ['batch']),
        defineTensor('length_scale', FLOAT, ['batch']),
        defineTensor('noise_scale_w', FLOAT, ['batch']),
        defineTensor('sid', INT64, ['batch']),
      ],
      output: [defineTensor('y', FLOAT, ['batch', 'channels', 'samples'])],
      initializer: [
        {
          name: 'tone',
          dataType: FLOAT,
          dims: [1, 1, tone.length],
          floatData: tone,
        },
        { name: 'ones', dataType: INT64, dims: [2], int64Data: [1, 1] },
      ],
      node: [
        defineNode('Cast', ['sid'], 'gain', { to: FLOAT }),
        defineNode('Mul', ['tone', 'gain'], 'letter'),
        defineNode('Concat', ['ones', 'x_length'], 'repeats', { axis: 0 }),
        defineNode('Tile', ['letter', 'repeats'], 'y'),
      ],
    },
  }).finish();
}

/** Writes a model directory whose only language is French, and returns its path. */
export function writeModelDirectory(modelFileName = 'model.onnx') {
  const directory = mkdtempSync(join(tmpdir(), 'cuelight-model-'));
  const tokens = [...'_abcdefghijklmnopqrstuvwxyz'].map(
    (token, id) => `${token} ${id}\n`,
  );
  const model = {
    type: 'vits',
    files: { model: modelFileName, tokens: 'tokens.txt' },
    speakerIds: { lowMale: 1, highMale: 2, lowFemale: 3, highFemale: 4 },
  };
  writeFileSync(join(directory, 'model.onnx'), encodeModel());
  writeFileSync(join(directory, 'tokens.txt'), tokens.join(''));
  writeFileSync(join(directory, 'voices.json'), JSON.stringify({ fr: model }));
  return directory;
}
