import { pulseReadingRepository } from '@Database/Repositories/pulseReadingRepository';
import { type PulseReading, pulseReadingSchema } from '@Domain/Pulse/pulseReading';
import { type AppContext, commitChanges } from '@UseCases/context';
import { createLogFields } from '@UseCases/Day/currentDay';

export function listPulseReadings(context: AppContext, limit: number): PulseReading[] {
  return pulseReadingRepository.listLatest(context.database, limit);
}

export function savePulseReading(context: AppContext, reading: PulseReading): void {
  commitChanges(context, () =>
    pulseReadingRepository.save(context.database, pulseReadingSchema.parse(reading)),
  );
}

export function logPulse(context: AppContext, bpm: number, quality: PulseReading['quality']): void {
  savePulseReading(context, { ...createLogFields(context), bpm: Math.round(bpm), quality });
}

export function deletePulseReading(context: AppContext, { id }: PulseReading): void {
  commitChanges(context, () => pulseReadingRepository.deleteById(context.database, id));
}
