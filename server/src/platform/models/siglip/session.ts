import { InferenceSession, Tensor } from 'onnxruntime-node';

/** Loads a network. Both loading and running block the calling thread. */
export async function openNetwork(path: string, threads: number) {
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: threads,
    // Idle threads would otherwise spin on the cores that requests need.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async (input: Float32Array, shape: number[]) => {
    const { output } = await session.run({ input: new Tensor(input, shape) });
    return output?.data as Float32Array;
  };
}
export type Network = Awaited<ReturnType<typeof openNetwork>>;
