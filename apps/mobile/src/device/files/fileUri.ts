/** Converts between percent-encoded `file://` addresses and plain paths. */

const SCHEME = 'file://';

/** Any other address, such as Android's `content://`, is opened as it is. */
export function uriToPath(uri: string): string {
  return uri.startsWith(SCHEME)
    ? decodeURIComponent(uri.slice(SCHEME.length))
    : uri;
}

export function pathToUri(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}
