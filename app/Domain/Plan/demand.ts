export const DEMANDS = ['low', 'med', 'high'] as const;
export type Demand = (typeof DEMANDS)[number];
