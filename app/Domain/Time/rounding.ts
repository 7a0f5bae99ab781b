export function roundToStep(value: number, step: number): number {
  'worklet';
  return Math.round(value / step) * step;
}

export function ceilToStep(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function floorToStep(value: number, step: number): number {
  return Math.floor(value / step) * step;
}
