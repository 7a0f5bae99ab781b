/** Returns one path that a round line cap draws as a dot at each point. */
export function createDotPath(points: number[][]): string {
  return points.map(([x, y]) => `M${x} ${y}h0.01`).join('');
}
