/** Formats a position as m:ss, or as m:ss.t with `fractionDigits` 1. */
export function formatTimecode(seconds: number, fractionDigits: 0 | 1 = 0): string {
  const scale = 10 ** fractionDigits;
  const rounded = Math.round(Math.max(seconds, 0) * scale) / scale;
  const secondsText = (rounded % 60).toFixed(fractionDigits);
  return `${Math.floor(rounded / 60)}:${rounded % 60 < 10 ? '0' : ''}${secondsText}`;
}

/** Formats a length with at most one decimal, such as "10 s" or "12.4 s". */
export function formatSeconds(seconds: number): string {
  return `${Math.round(seconds * 10) / 10} s`;
}
