/** 186400000 becomes "186 MB". */
export function formatDataSize(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(2)} GB`;
  return `${(byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0)} MB`;
}
