// Plain JavaScript, since a thread loads its file with no compiler.
// onnxruntime reads this setting as it loads.
process.env.ORT_DISABLE_TELEMETRY = '1';

const { InferenceSession, Tensor } = require('onnxruntime-node');
const { workerData } = require('piscina');

// Every input has a size of its own, so a remembered memory layout would only take room.
const open = (model) =>
  InferenceSession.create(model, {
    intraOpNumThreads: 1,
    enableMemPattern: false,
  });

const models = {
  detector: open(workerData.detector),
  recognizer: open(workerData.recognizer),
};

module.exports = async ({ model, pictures, width }) => {
  // The models take colour, so each grey picture is given three times.
  const area = pictures[0].length;
  const planes = new Float32Array(pictures.length * 3 * area);
  for (let plane = 0; plane < pictures.length * 3; plane++)
    planes.set(pictures[Math.floor(plane / 3)], plane * area);
  const outputs = await (
    await models[model]
  ).run({ x: new Tensor(planes, [pictures.length, 3, area / width, width]) });
  return Object.values(outputs)[0].data;
};
