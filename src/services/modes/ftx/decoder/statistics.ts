/** Returns the value below which fraction of values lie. It sorts values in place. */
export function selectQuantile(values: Float32Array, fraction: number): number {
  return values.sort()[Math.floor(fraction * values.length)];
}
