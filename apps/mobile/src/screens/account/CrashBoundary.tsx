/** Catches an error in drawing any screen, reports it, and offers a fresh start. */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useCrashReports } from '../../hooks/account/diagnostics';
import { useT } from '../../i18n/wording';
import { Stopped } from './components/Stopped';

export function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const report = useCrashReports();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={report}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useT();
  return (
    <Stopped
      icon={TriangleAlert}
      title={t('account.crash.title')}
      message={t('account.crash.message')}
      action={{
        label: t('account.crash.restart'),
        onPress: resetErrorBoundary,
      }}
    />
  );
}
