/** Sends the queue to the server in batches. */
import type { PushResult } from '@surayomi/contract';

import { ApiError, hasErrorCode } from '../api/apiError';
import { yieldNow } from '../lib/async/yielding';
import { chunks } from '../lib/lists/chunks';
import type { Link } from './link';
import { planReads, takeParcels, type Parcel } from './outgoing';
import { recordResults } from './results';

/** Within what proxies allow by default. A parcel that is larger travels alone. */
const BATCH_BYTES = 1_000_000;

/** No character of JSON takes more than three bytes of UTF-8. */
function mostBytes(parcel: Parcel): number {
  return JSON.stringify(parcel).length * 3;
}

/** Sends each row that is waiting now, once. */
export async function pushChanges(link: Link): Promise<{ someLost: boolean }> {
  const { database } = link;
  let someLost = false;
  let batch: Parcel[] = [];
  let bytes = 0;

  async function flush(): Promise<void> {
    const results = batch.length > 0 ? await send(link, batch) : [];
    someLost ||= results.some(result => result.outcome === 'lost');
    batch = [];
    bytes = 0;
  }

  for (const rowIds of await database.read(planReads)) {
    const parcels = await database.write(tx => takeParcels(tx.db, rowIds));
    for (const parcel of parcels) {
      const size = mostBytes(parcel);
      if (size > BATCH_BYTES) {
        // Measuring a novel and sending it would together freeze the screen.
        await yieldNow();
      }
      if (bytes + size > BATCH_BYTES) {
        await flush();
      }
      batch.push(parcel);
      bytes += size;
    }
  }
  await flush();
  return { someLost };
}

async function send(link: Link, batch: Parcel[]): Promise<PushResult[]> {
  const results = await askServer(link, batch);
  await link.database.write(tx =>
    recordResults(tx, batch.flat(), results, link.randomId),
  );
  return results;
}

/** A batch that is turned away whole is halved until the parcel at fault stands alone. */
async function askServer(link: Link, batch: Parcel[]): Promise<PushResult[]> {
  try {
    return (await link.api.push(batch.flat(), link.signal)).results;
  } catch (error) {
    if (
      !(error instanceof ApiError) ||
      !hasErrorCode(error, 'too_large', 'invalid_request')
    ) {
      throw error;
    }
    if (batch.length === 1) {
      const reason = error.message;
      return batch[0].map(() => ({ outcome: 'refused', reason }));
    }
    const [first, second] = chunks(batch, Math.ceil(batch.length / 2));
    return [
      ...(await askServer(link, first)),
      ...(await askServer(link, second)),
    ];
  }
}
