import { HOUR_MIN } from '@Domain/Time/units';
import { sumBy } from 'es-toolkit';

// The prior is the Three-Process Model of alertness, with the constants of Ingre et al. 2014
// (PLoS ONE 9:e108679). Hours are decimal local hours that continue past midnight: 01:00 is 25.

interface EnergyProfile {
  usualWakeHour: number;
  usualSleepHour: number;
  peakOffsetHours: number;
}

interface Night {
  wakeHour: number | null;
  sleepMin: number | null;
}

export interface EnergyRating {
  hour: number;
  /** 1–5. */
  energy: number;
}

export interface RatedDay {
  night: Night;
  ratings: EnergyRating[];
}

export interface EnergyInput {
  profile: EnergyProfile;
  night: Night;
  checkIn: EnergyRating | null;
  history: RatedDay[];
}

const KERNEL_WIDTH_HOURS = 2;
const CHECK_IN_WEIGHT = 0.2;
// Pseudo-counts that shrink each learned term towards zero while ratings are few.
const BIAS_PSEUDO_COUNT = 2;
const SHAPE_PSEUDO_COUNT = 2;
const KERNEL_PSEUDO_COUNT = 5;

function wrapHours(hours: number): number {
  return ((hours % 24) + 24) % 24;
}

function calculatePriorEnergy(profile: EnergyProfile, night: Night, hour: number): number {
  const { usualWakeHour, usualSleepHour, peakOffsetHours } = profile;
  const midSleepHour = usualWakeHour - wrapHours(usualWakeHour - usualSleepHour) / 2;
  const phaseHour = 13.5 + 0.5 * (midSleepHour - 3) + peakOffsetHours;
  const hoursAwake = Math.max(0, hour - (night.wakeHour ?? usualWakeHour));
  const homeostaticTerm = 2.4 + 11.6 * Math.exp(-0.0353 * hoursAwake);
  const circadianTerm = 2.5 * Math.cos((2 * Math.PI * (hour - phaseHour)) / 24);
  const sleepInertiaTerm = -5.72 * Math.exp(-1.51 * hoursAwake);
  const deficitHours = night.sleepMin === null ? 0 : Math.max(0, 8 - night.sleepMin / HOUR_MIN);
  return (
    3.7 + 0.08 * (homeostaticTerm + circadianTerm + sleepInertiaTerm - 13) - 0.05 * deficitHours
  );
}

function calculateKernelWeight(firstHour: number, secondHour: number): number {
  const forwardHours = wrapHours(firstHour - secondHour);
  const distanceHours = Math.min(forwardHours, 24 - forwardHours);
  return Math.exp(-0.5 * (distanceHours / KERNEL_WIDTH_HOURS) ** 2);
}

/** Returns a function from the hour to the amount by which the user's ratings exceed the prior. */
function fitPersonalOffset(profile: EnergyProfile, history: RatedDay[]): (hour: number) => number {
  const residuals = history.flatMap(({ night, ratings }) =>
    ratings.map(({ hour, energy }) => ({
      hour,
      value: energy - calculatePriorEnergy(profile, night, hour),
    })),
  );
  const ratingBias =
    sumBy(residuals, ({ value }) => value) / (residuals.length + BIAS_PSEUDO_COUNT);
  const daytimeCount = residuals
    .map(({ hour }) => wrapHours(hour - profile.usualWakeHour))
    .filter((hoursAwake) => hoursAwake >= 3 && hoursAwake < 11).length;
  const shapeWeight = daytimeCount / (daytimeCount + SHAPE_PSEUDO_COUNT);

  return (hour) => {
    let weightedSum = 0;
    let totalWeight = KERNEL_PSEUDO_COUNT;
    for (const residual of residuals) {
      const weight = calculateKernelWeight(hour, residual.hour);
      weightedSum += weight * (residual.value - ratingBias);
      totalWeight += weight;
    }
    return ratingBias + (shapeWeight * weightedSum) / totalWeight;
  };
}

/** Predicts the energy rating at each of `hours`. Values are not clamped to 1–5. */
export function predictEnergy(
  { profile, night, checkIn, history }: EnergyInput,
  hours: number[],
): number[] {
  const getPersonalOffset = fitPersonalOffset(profile, history);
  const calculatePersonalEnergy = (hour: number) =>
    calculatePriorEnergy(profile, night, hour) + getPersonalOffset(hour);
  const checkInOffset = checkIn
    ? CHECK_IN_WEIGHT * (checkIn.energy - calculatePersonalEnergy(checkIn.hour))
    : 0;
  return hours.map((hour) => calculatePersonalEnergy(hour) + checkInOffset);
}
