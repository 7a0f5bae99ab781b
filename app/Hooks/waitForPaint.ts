/** Resolves once the next frame has been drawn, so that slow work does not hold it back. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
