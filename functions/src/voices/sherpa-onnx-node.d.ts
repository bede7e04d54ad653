/** The part of the package's JSDoc types that NeuralVoices uses. */
declare module 'sherpa-onnx-node' {
  export interface OfflineTts {
    generateAsync(request: {
      text: string;
      sid: number;
      speed: number;
    }): Promise<{ samples: Float32Array; sampleRate: number }>;
  }

  const sherpaOnnx: {
    OfflineTts: { createAsync(config: { model: object }): Promise<OfflineTts> };
  };
  export default sherpaOnnx;
}
