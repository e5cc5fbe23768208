import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createTfliteRuntime } from '../createTfliteRuntime';

// As in an Android release: `uri` is a resource name, and only a download gives a file.
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({
      uri: `model_${assetId}`,
      downloadAsync: async () => ({ localUri: `file:///cache/model_${assetId}.tflite` }),
    }),
  },
}));

// A model that doubles three values. Like the library's C++, it takes whole buffers, ignores an
// input of the wrong size and reuses its output buffer.
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(async ({ url }) => {
    if (!url?.startsWith('file://')) throw new Error('MalformedURLException: no protocol');
    const output = new Float32Array(3);
    return {
      inputs: [{ shape: [1, 1, 1, 3] }],
      async run([buffer]) {
        const input = new Float32Array(buffer);
        if (input.length === output.length) output.set(input.map((value) => value * 2));
        return [output.buffer];
      },
    };
  }),
}));

describe('the TensorFlow Lite runtime', () => {
  const input = Float32Array.of(1, 2, 3);
  const expectedOutputs = [Float32Array.of(2, 4, 6)];
  let runtime;

  beforeEach(() => {
    jest.clearAllMocks();
    runtime = createTfliteRuntime({ detector: 1 });
  });

  test('loads a model once, from a file', async () => {
    await runtime.runModel('detector', new Float32Array(3));
    expect(await runtime.runModel('detector', input)).toEqual(expectedOutputs);
    expect(loadTensorflowModel).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['of the wrong size', new Float32Array(4)],
    ['that is part of a larger buffer', new Float32Array(4).subarray(1)],
  ])('refuses an input %s', async (_, invalidInput) => {
    const running = runtime.runModel('detector', invalidInput);
    await expect(running).rejects.toThrow('takes 12 bytes, got 16');
  });

  test('loads again after a failed load', async () => {
    loadTensorflowModel.mockRejectedValueOnce(new Error('Out of memory'));
    await expect(runtime.runModel('detector', input)).rejects.toThrow('Out of memory');
    expect(await runtime.runModel('detector', input)).toEqual(expectedOutputs);
  });
});
