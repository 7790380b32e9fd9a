/** Gives a conversation's failure, but not "Needs connection" from before the phone was last seen to be online. */
import { useEffect, useState } from 'react';

import type { Outbox, OutboxState } from '../../hooks/ai/chat';
import { useServices } from '../../store/services';

export function useStandingFailure(
  outbox: Outbox,
  { failure, edition }: OutboxState,
): OutboxState['failure'] {
  const { network } = useServices().device;
  const [outdated, setOutdated] = useState<number>();

  useEffect(() => {
    function check(): void {
      if (network.isOnline()) {
        setOutdated(outbox.state().edition);
      }
    }
    check();
    return network.subscribe(check);
  }, [network, outbox]);

  return failure === 'offline' && edition === outdated ? null : failure;
}
