/** Provides the preview for a run: the one at PREVIEW_URL, or else a production build. */
import { administer } from '../../../dev/backend/postgres';

/** Returns the way to stop it. */
export default async function providePreview(): Promise<() => Promise<void>> {
  // Without PostgreSQL, say so once and before the long build.
  await administer('SELECT');
  if (process.env.PREVIEW_URL) {
    return async () => {};
  }
  const { serveProductionPreview } =
    await import('../../../dev/bundler/productionPreview');
  const preview = await serveProductionPreview();
  process.env.PREVIEW_URL = preview.url;
  return () => {
    delete process.env.PREVIEW_URL;
    return preview.stop();
  };
}
