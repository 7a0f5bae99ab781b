/** A bullet or number, a checkbox, or both, at the start of a line. */
const LIST_MARKER = /^(?:[-*–—](?:\s+|$)|[•◦▪☐]\s*|\d{1,3}[.)]\s+)?(?:\[[ xX]?\]\s*)?/;

/** Returns one title per non-empty line. A single line is kept as typed. */
export function parseTaskList(text: string): string[] {
  const lines = text
    .split(/[\r\n\u2028]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  return lines.length > 1
    ? lines.map((line) => line.replace(LIST_MARKER, '')).filter(Boolean)
    : lines;
}
