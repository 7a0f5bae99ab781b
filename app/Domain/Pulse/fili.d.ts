declare module 'fili' {
  interface FilterParameters {
    /** The number of cascaded biquads. */
    order: number;
    characteristic: 'butterworth' | 'bessel';
    /** Sample rate in Hz. */
    Fs: number;
    /** Cutoff frequency in Hz. */
    Fc: number;
  }

  interface BiquadCoefficients {
    k: number;
    a: number[];
    b: number[];
  }

  export class CalcCascades {
    highpass(parameters: FilterParameters): BiquadCoefficients[];
    lowpass(parameters: FilterParameters): BiquadCoefficients[];
  }

  export class IirFilter {
    constructor(coefficients: BiquadCoefficients[]);
    /** Filters forwards and then backwards, which cancels the phase shift. */
    filtfilt(samples: number[]): number[];
  }
}
