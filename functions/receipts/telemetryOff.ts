// onnxruntime reads this as it loads, so import this file before it.
process.env.ORT_DISABLE_TELEMETRY = '1';
