/** Reads JSON bodies, allowing the JSON header that many clients put on a bodiless call. */
import type { Api } from './api';

export function acceptJson(api: Api): void {
  const parse = api.getDefaultJsonParser('remove', 'remove');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parse(request, body, done),
  );
}
