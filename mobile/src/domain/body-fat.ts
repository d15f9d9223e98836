import { minBy } from 'es-toolkit/array';
import type { WeightEntry } from './entries';
import type { EntryTime } from './entry-time';

/** A body fat reading from the health store, which keeps it apart from the weight. */
export interface BodyFatSample extends EntryTime {
  healthSampleId: string;
  bodyFatPercent: number;
}

function findNearestOnSameDay<T extends EntryTime>(candidates: readonly T[], time: EntryTime): T | undefined {
  const sameDayCandidates = candidates.filter((candidate) => candidate.localDate === time.localDate);
  return minBy(sameDayCandidates, (candidate) => Math.abs(candidate.occurredAt - time.occurredAt));
}

/** A sample joins its day's nearest weight, unless that weight has a body fat value of its own. */
export function findJoinedSample(
  weight: WeightEntry,
  weights: readonly WeightEntry[],
  samples: readonly BodyFatSample[],
): BodyFatSample | undefined {
  if (weight.bodyFatPercent !== null) return undefined;
  const joinedSamples = samples.filter((sample) => findNearestOnSameDay(weights, sample)?.id === weight.id);
  return findNearestOnSameDay(joinedSamples, weight);
}
