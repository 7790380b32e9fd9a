/** Media never comes from the server, so the test login's sound is put on the device as its library first opens. */
import { createSessionStore } from '../../apps/mobile/src/api/sessionStore';
import { openDatabase } from '../../apps/mobile/src/db/database';
import { saveMedia } from '../../apps/mobile/src/db/media/attachments';
import type { Device } from '../../apps/mobile/src/device/device';
import type { SqlConnection } from '../../apps/mobile/src/device/sql';
import { store } from '../device/media/folder';
import { testLogin } from './credentials';
import { humPhrases } from './sound';
import { timedText } from './timedText';

async function attachSound(
  device: Device,
  connection: SqlConnection,
  userId: string,
): Promise<void> {
  const sound = new Blob([humPhrases(timedText.phrases)]);
  const path = `${userId}/${device.randomId()}.wav`;
  await store(path, sound);
  const database = await openDatabase(connection, device.now);
  await database.write(tx =>
    saveMedia(tx, timedText.id, {
      path,
      kind: 'audio',
      name: `${timedText.title}.wav`,
      size: sound.size,
    }),
  );
}

export function withTestSound(device: Device): Device {
  async function open(name: string): Promise<SqlConnection> {
    const connection = await device.databases.open(name);
    const sessions = createSessionStore(device.keyStore);
    await sessions.load();
    const user = sessions.current()?.user;
    if (
      user?.email === testLogin.email &&
      (await connection.query('select 1 from sqlite_schema')).length === 0
    ) {
      await attachSound(device, connection, user.id);
    }
    return connection;
  }
  return { ...device, databases: { ...device.databases, open } };
}
