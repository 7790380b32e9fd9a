/** Reads JSON on its way to a schema: what is not JSON becomes undefined. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
