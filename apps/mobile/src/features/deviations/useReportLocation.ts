import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useDependencies } from '../../ports/Dependencies';
import type { DeviceLocation } from '../../ports/LocationProvider';
import { useSession } from '../../session/SessionContext';

const DraftLocationSchema = v.fallback(v.nullable(v.object({ lat: v.number(), lon: v.number() })), null);
// A draft that a failed check has just created has no lat field until its form opens.
const ResumedDraftSchema = v.object({ lat: v.nullable(v.number()) });

export interface ReportLocation {
  location: DeviceLocation | null;
  isLocating: boolean;
  /** The latest request ended without a fix. */
  hasFailed: boolean;
  requestLocation: () => void;
  removeLocation: () => void;
}

/** Requests a fix in the background. A resumed draft gets one only on request, since the user may have left the site. */
export function useReportLocation(draftKey: string): ReportLocation {
  const { locationProvider } = useDependencies();
  const { drafts } = useSession();
  const [initialDraft] = useState(() => drafts.getDraft(draftKey));
  const [location, setLocation] = useState(() => v.parse(DraftLocationSchema, initialDraft));
  const mutation = useMutation({
    mutationFn: () => locationProvider.getCurrentLocation(),
    onSuccess: (fix) => setLocation(fix),
  });

  const { mutate: requestLocation } = mutation;
  useEffect(() => {
    if (!v.is(ResumedDraftSchema, initialDraft)) requestLocation();
  }, [initialDraft, requestLocation]);

  return {
    location,
    isLocating: mutation.isPending,
    hasFailed: mutation.isError || mutation.data === null,
    requestLocation,
    removeLocation: () => setLocation(null),
  };
}
