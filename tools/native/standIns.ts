/** Tells which of a bundle's source files must never ship. */

/** Takes paths from the repository's root. A library's own dev/ or test/ is not ours. */
export function findStandIns(sources: string[]): string[] {
  return sources.filter(source => {
    const ours = source
      .replaceAll('\\', '/')
      .replace('node_modules/@surayomi/', '');
    return /(^|\/)(dev|test)\//.test(ours.split('node_modules/')[0]);
  });
}
