import { useLayoutEffect } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useSessionManager } from '../../session/SessionContext';

/** Tags error reports with the signed-in user's company. */
export function useCompanyTag(): void {
  const { errorReporter } = useDependencies();
  const sessionManager = useSessionManager();
  const companyId = useReferenceData().company.id;

  // A layout effect runs before the effect that reports a screen's failed first render.
  useLayoutEffect(() => {
    errorReporter.setCompanyId(companyId);
    return () => {
      // An error in a layout also unmounts this hook, and its report needs the tag.
      if (sessionManager.state.getState().session === null) errorReporter.setCompanyId(null);
    };
  }, [errorReporter, sessionManager, companyId]);
}
