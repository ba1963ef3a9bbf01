/** 14030000 becomes "14.030". */
export function formatActivityFrequency(frequencyHz: number): string {
  return (frequencyHz / 1e6).toFixed(3);
}
