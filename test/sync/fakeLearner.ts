/** A signed-in learner whose server is the fake one, on a connection that the test switches. */
import type { Device } from '../../apps/mobile/src/device/device';
import { openLearner } from '../../apps/mobile/src/services/learner';
import { createServices } from '../../apps/mobile/src/services/services';
import { createFakeClient } from '../api/fake/fakeClient';
import { createTestDevice } from '../support/testDevice';

export async function openFakeLearner(overrides: Partial<Device> = {}) {
  let online = true;
  let onChange = () => {};
  const network: Device['network'] = {
    isOnline: () => online,
    subscribe(listener) {
      onChange = listener;
      return () => {};
    },
  };
  const services = createServices(
    createTestDevice({ network, ...overrides }),
    '',
  );
  const api = createFakeClient(services.sessions);
  const session = await api.register({
    email: 'hana@example.com',
    password: crypto.randomUUID(),
  });
  await services.sessions.save(session);

  return {
    ...(await openLearner({ ...services, api }, session.user.id)),
    api,
    setOnline(isOnline: boolean) {
      online = isOnline;
      api.trouble.failWith = isOnline ? null : 'unreachable';
      onChange();
    },
  };
}
