import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useDependencies } from '../../ports/Dependencies';
import type { DeviceLocation } from '../../ports/LocationProvider';
import { useSession } from '../../session/SessionContext';

const DraftLocationSchema = v.fallback(v.nullable(v.object({ lat: v.number(), lon: v.number() })), null);

export interface ReportLocation {
  location: DeviceLocation | null;
  isLocating: boolean;
  requestLocation: () => void;
  removeLocation: () => void;
}

/** Requests a fix in the background, unless the draft at `draftKey` has the one from where it was written. */
export function useReportLocation(draftKey: string): ReportLocation {
  const { locationProvider } = useDependencies();
  const { drafts } = useSession();
  const [draftLocation] = useState(() => v.parse(DraftLocationSchema, drafts.getDraft(draftKey)));
  const [location, setLocation] = useState(draftLocation);
  const { mutate: requestLocation, isPending: isLocating } = useMutation({
    mutationFn: () => locationProvider.getCurrentLocation(),
    onSuccess: (fix) => setLocation(fix),
  });

  useEffect(() => {
    if (!draftLocation) requestLocation();
  }, [draftLocation, requestLocation]);

  return { location, isLocating, requestLocation, removeLocation: () => setLocation(null) };
}
