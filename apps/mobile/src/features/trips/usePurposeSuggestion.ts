import type { Trip } from '@groundworks/domain/trips/schemas';
import { suggestPurpose } from '@groundworks/domain/trips/suggestPurpose';
import { useMemo } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useOwnJobs } from './queries';

type GetSuggestedPurpose = (trip: Pick<Trip, 'started_at' | 'end_place'>) => string;

/** Returns a function that suggests a purpose for the user's trips on `dates`, or undefined while loading. */
export function usePurposeSuggestion(dates: string[]): GetSuggestedPurpose | undefined {
  const { company, projects } = useReferenceData();
  const jobs = useOwnJobs(dates);
  return useMemo<GetSuggestedPurpose | undefined>(
    () => jobs && ((trip) => suggestPurpose(trip, jobs, projects, company.time_zone)),
    [jobs, projects, company],
  );
}
