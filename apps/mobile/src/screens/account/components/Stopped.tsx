/** Takes the place of the whole app when it cannot go on, which may be before the launch screen has lifted. */
import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { EmptyState, Screen } from '../../../components';
import { useServices } from '../../../store/services';

export function Stopped(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { device } = useServices();
  useEffect(() => {
    device.hideLaunchScreen();
  }, [device]);

  return (
    <Screen>
      <EmptyState {...props} />
    </Screen>
  );
}
