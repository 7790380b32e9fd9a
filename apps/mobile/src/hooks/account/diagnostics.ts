/** Crash reporting, for as long as the app runs. */
import { useEffect, useMemo } from 'react';

import { createDiagnostics } from '../../services/account/diagnostics';
import { useServices } from '../../store/services';
import { useSession } from '../../store/session';

/** Reports what nothing caught, and gives the way to report what an error boundary did. */
export function useCrashReports(): (error: unknown) => void {
  const services = useServices();
  const diagnostics = useMemo(() => createDiagnostics(services), [services]);
  const userId = useSession().user?.id;

  useEffect(
    () => services.device.crashes.subscribe(diagnostics.report),
    [services, diagnostics],
  );
  useEffect(() => {
    diagnostics.sendWaiting();
  }, [diagnostics, userId]);

  return diagnostics.report;
}
