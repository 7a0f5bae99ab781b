import { tzOffset } from '@date-fns/tz';
import type { Clock } from '@Services/Clock';
import { systemClock } from '@Services/Native/systemClock';

export const berlinClock: Clock = {
  ...systemClock,
  getTimeZone: () => ({
    getOffsetMin: (instantMs) => tzOffset('Europe/Berlin', new Date(instantMs)),
  }),
};
