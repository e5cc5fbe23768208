import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import type { TfliteModel } from 'react-native-fast-tflite';

import type { InferenceRuntime, ModelName } from '../../engine/InferenceRuntime';

interface LoadedModel {
  model: TfliteModel;
  inputLength: number;
}

/** Runs the bundled models on the CPU, off the JavaScript thread. */
export function createTfliteRuntime(modelAssets: Record<ModelName, number>): InferenceRuntime {
  const loadedModels: Partial<Record<ModelName, LoadedModel>> = {};

  return {
    async runModel(modelName, input) {
      loadedModels[modelName] ??= await loadModel(modelAssets[modelName]);
      const { model, inputLength } = loadedModels[modelName];
      // The library ignores an input of the wrong size and runs on the previous one.
      if (input.length !== inputLength) {
        throw new Error(`Model ${modelName} takes ${inputLength} values, got ${input.length}.`);
      }
      const isWholeBuffer = input.byteLength === input.buffer.byteLength;
      const outputs = await model.run([isWholeBuffer ? input.buffer : input.slice().buffer]);
      return outputs.map((buffer) => new Float32Array(buffer));
    },
  };
}

async function loadModel(assetId: number): Promise<LoadedModel> {
  // In an Android release an asset is a resource name, and the library can open only a URL.
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Model asset ${name} has no local file.`);
  const model = await loadTensorflowModel({ url: localUri }, []);
  return { model, inputLength: model.inputs[0].shape.reduce((count, size) => count * size) };
}
