import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';

import type { InferenceRuntime, ModelName } from '../../engine/InferenceRuntime';

/** The caller must have awaited `loadLiteRt`. Inference runs on the calling thread. */
export function createLiteRtRuntime(
  loadModelBytes: (name: ModelName) => Promise<Uint8Array>,
): InferenceRuntime {
  const models = new Map<ModelName, CompiledModel>();

  async function getModel(name: ModelName): Promise<CompiledModel> {
    const model =
      models.get(name) ??
      (await loadAndCompile(await loadModelBytes(name), { accelerator: 'wasm' }));
    models.set(name, model);
    return model;
  }

  return {
    async runModel(name, input) {
      const model = await getModel(name);
      const inputTensor = new Tensor(input, model.getInputDetails()[0].shape);
      const outputTensors = await model.run(inputTensor).finally(() => inputTensor.delete());
      return outputTensors.map((tensor) => {
        const values = tensor.toTypedArray() as Float32Array;
        tensor.delete();
        return values;
      });
    },
  };
}
