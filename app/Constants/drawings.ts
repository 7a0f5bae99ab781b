import type { IconName } from './categories';

/** SVG paths on a canvas of 168 by 92, clear of the badge in its top right corner. */
export interface Drawing {
  outline: string;
  /** Stroked and tinted in the category's colour. */
  accent: string;
}

function createCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createBox(x: number, y: number, width: number, height: number, radius = 6): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

function createCheck(x: number, y: number): string {
  return `M${x - 5} ${y}l3.5 3.5l6.5 -7`;
}

/** The energy curve above a row of blocks. */
export const CURVE_DRAWING: Drawing = {
  outline: 'M6 70C32 70 34 14 60 14S86 60 110 60S146 58 162 70M13 85H34M94 85H110M120 85H155',
  accent: createBox(42, 81, 44, 8, 4),
};

const NIGHT: Drawing = {
  outline: 'M6 86C30 68 52 70 76 82S128 92 162 68M16 22h8M20 18v8M84 14h8M88 10v8M90 56h6M93 53v6',
  accent: 'M58 8a26 26 0 1 0 24 34a21 21 0 0 1 -24 -34Z',
};

const LAPTOP: Drawing = {
  outline: `${createBox(18, 20, 80, 56)}M6 86H110M122 86H162M30 50H74M30 62H60`,
  accent: createBox(29, 31, 58, 9, 4),
};

const DRINKS: Drawing = {
  outline:
    'M6 88H162M14 24l5 56h28l5 -56ZM64 50h38v16a14 14 0 0 1 -14 14h-10a14 14 0 0 1 -14 -14ZM102 55h3a7 7 0 0 1 0 14h-3M77 40c-5 -6 5 -9 0 -15M89 40c-5 -6 5 -9 0 -15',
  accent: 'M16 46c12 -7 22 7 34 0l-3 34h-28Z',
};

const HEARTBEAT: Drawing = {
  outline: 'M6 66H28l7 -12l9 20l14 -62l15 76l9 -30l6 8H146',
  accent: createCircle(154, 66, 7),
};

const PHONE: Drawing = {
  outline: `${createBox(40, 4, 52, 84, 10)}M76 17h0.1M14 88H28M104 88H154`,
  accent: createCircle(58, 22, 9),
};

const CHECKLIST: Drawing = {
  outline: `${createBox(22, 6, 76, 82, 9)}${createCheck(39, 26)}M54 26H84M54 47H78M54 68H70M110 88H154`,
  accent: createCircle(39, 47, 6) + createCircle(39, 68, 6),
};

const CALENDAR: Drawing = {
  outline: `${createBox(16, 14, 82, 74, 9)}M16 34H98M36 6v14M78 6v14M30 50h8M76 50h8M30 70h8M53 70h8M76 70h8M110 88H154`,
  accent: createCircle(57, 50, 8),
};

const CHAIN: Drawing = {
  outline: `${createCheck(20, 40)}${createCheck(58, 56)}${createCheck(98, 70)}${createCircle(140, 75, 13)}M35 46l8 4M74 62l8 3M115 73l8 1`,
  accent: createCircle(20, 40, 13) + createCircle(58, 56, 13) + createCircle(98, 70, 13),
};

const FLASK: Drawing = {
  outline: 'M44 6H74M49 6V34L23 78q-5 10 7 10H88q12 0 7 -10L69 34V6M110 88H154M58 44h0.1',
  accent: 'M35 58c16 -8 32 8 48 0L95 78q5 10 -7 10H30q-12 0 -7 -10Z',
};

const PHOTO: Drawing = {
  outline: `${createBox(12, 16, 86, 72, 9)}${createCircle(76, 36, 6)}M110 88H154`,
  accent: 'M23 77L44 42L60 65L70 55L87 77Z',
};

const BARS: Drawing = {
  outline: `M6 88H162${createBox(14, 56, 18, 24, 5)}${createBox(44, 38, 18, 42, 5)}${createBox(104, 60, 18, 20, 5)}${createBox(134, 66, 18, 14, 5)}`,
  accent: createBox(74, 12, 18, 68, 5),
};

const ARCHIVE: Drawing = {
  outline: 'M16 54V79q0 9 9 9H95q9 0 9 -9V54M16 68H44l5 8H71l5 -8H104M48 28H72M48 41H64M116 88H154',
  accent: 'M42 6H70L84 20V52q0 6 -6 6H42q-6 0 -6 -6V12q0 -6 6 -6Z',
};

/** The drawing that goes with a category's icon. The others use `CURVE_DRAWING`. */
export const DRAWINGS: Partial<Record<IconName, Drawing>> = {
  bed: NIGHT,
  moon: NIGHT,
  briefcase: LAPTOP,
  cafe: DRINKS,
  heart: HEARTBEAT,
  camera: PHONE,
  checkbox: CHECKLIST,
  calendar: CALENDAR,
  repeat: CHAIN,
  flask: FLASK,
  images: PHOTO,
  'stats-chart': BARS,
  trophy: BARS,
  share: ARCHIVE,
  download: ARCHIVE,
  'alert-circle': ARCHIVE,
};
