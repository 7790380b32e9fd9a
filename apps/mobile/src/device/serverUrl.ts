/** Checks the server address that a build was given. */

const ADDRESS = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

export function parseServerUrl(
  setting: string | undefined,
  { allowHttp }: { allowHttp: boolean },
): string {
  const url = (setting ?? '').trim().replace(/\/+$/, '');
  if (!ADDRESS.test(url)) {
    throw new Error(
      "Set SERVER_URL in apps/mobile/.env to the server's address, then build again.",
    );
  }
  if (!allowHttp && !url.startsWith('https://')) {
    throw new Error('A release build needs an https:// SERVER_URL.');
  }
  return url;
}
