// Plain JavaScript, since a thread loads its file with no compiler.
// onnxruntime reads this setting as it loads.
process.env.ORT_DISABLE_TELEMETRY = '1';

const { InferenceSession, Tensor } = require('onnxruntime-node');
const { workerData } = require('piscina');

const LEAST_CHANCE = 0.001;

// Every input has a size of its own, so a remembered memory layout would only take room.
const open = (model) =>
  InferenceSession.create(model, {
    intraOpNumThreads: 1,
    enableMemPattern: false,
  });

const detector = open(workerData.detector);
const recognizer = open(workerData.recognizer);

async function run(model, pictures, width) {
  // The models take colour, so each grey picture is given three times.
  const area = pictures[0].length;
  const planes = new Float32Array(pictures.length * 3 * area);
  for (let plane = 0; plane < pictures.length * 3; plane++)
    planes.set(pictures[Math.floor(plane / 3)], plane * area);
  const outputs = await (
    await model
  ).run({ x: new Tensor(planes, [pictures.length, 3, area / width, width]) });
  return Object.values(outputs)[0];
}

/** Of thousands of classes, the few that are worth sending back, and always the first. */
function likelyClasses(scores) {
  const likely = [[0, scores[0]]];
  for (let index = 1; index < scores.length; index++)
    if (scores[index] >= LEAST_CHANCE) likely.push([index, scores[index]]);
  return likely;
}

exports.detect = async ({ picture, width }) =>
  (await run(detector, [picture], width)).data;

exports.recognize = async ({ pictures, width }) => {
  const { data, dims } = await run(recognizer, pictures, width);
  const [, slices, classes] = dims;
  return pictures.map((_, picture) =>
    Array.from({ length: slices }, (__, slice) => {
      const start = (picture * slices + slice) * classes;
      return likelyClasses(data.subarray(start, start + classes));
    }),
  );
};
