import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import type { TfliteModel } from 'react-native-fast-tflite';

import type { InferenceRuntime, ModelName } from '../../engine/InferenceRuntime';

interface LoadedModel {
  model: TfliteModel;
  inputByteCount: number;
}

/** Runs the bundled models on the CPU, off the JavaScript thread. */
export function createTfliteRuntime(modelAssets: Record<ModelName, number>): InferenceRuntime {
  const loadedModels: Partial<Record<ModelName, LoadedModel>> = {};

  return {
    async runModel(modelName, { buffer }) {
      loadedModels[modelName] ??= await loadModel(modelAssets[modelName]);
      const { model, inputByteCount } = loadedModels[modelName];
      // The library ignores an input of the wrong size and runs on the previous one.
      if (buffer.byteLength !== inputByteCount) {
        throw new Error(`${modelName} takes ${inputByteCount} bytes, got ${buffer.byteLength}.`);
      }
      const outputs = await model.run([buffer]);
      return outputs.map((output) => new Float32Array(output));
    },
  };
}

async function loadModel(assetId: number): Promise<LoadedModel> {
  // In an Android release an asset is a resource name, and the library can open only a URL.
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Model asset ${name} has no local file.`);
  const model = await loadTensorflowModel({ url: localUri }, []);
  const valueCount = model.inputs[0].shape.reduce((count, size) => count * size);
  return { model, inputByteCount: valueCount * Float32Array.BYTES_PER_ELEMENT };
}
