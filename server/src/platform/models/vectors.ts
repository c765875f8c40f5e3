export function dot(a: ArrayLike<number>, b: ArrayLike<number>) {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] as number) * (b[index] as number);
  return sum;
}

export function normalized(vector: Float32Array) {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return vector.map((value) => value / length);
}

/** A vector's direction, as base64 of one signed byte for each value. */
export function packVector(vector: Float32Array) {
  const largest = vector.reduce((most, value) => Math.max(most, Math.abs(value)), 1e-12);
  return Buffer.from(Int8Array.from(vector, (value) => Math.round((value / largest) * 127)).buffer).toString(
    'base64',
  );
}

export const unpackVector = (packed: string) =>
  normalized(new Float32Array(new Int8Array(Buffer.from(packed, 'base64'))));
