/** Formats a change as a whole number with its sign. */
export function formatSigned(value: number): string {
  const rounded = Math.round(Math.abs(value));
  return rounded === 0 ? '±0' : `${value < 0 ? '−' : '+'}${rounded}`;
}
