/** Tentap's own page, made Japanese, styled before its first paint and shut off from the network. */
import { fonts } from '../../../theme/tokens';

const policy =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src file:";

/** A web view does not share the app's fonts, so it loads their files from the app's own folder. */
const fontFiles = {
  android: {
    [fonts['ja-regular']]: 'fonts/NotoSansJP-Regular.ttf',
    [fonts['ja-bold']]: 'fonts/NotoSansJP-Bold.ttf',
  },
  ios: {
    [fonts['ja-regular']]: 'NotoSansJP_400Regular.ttf',
    [fonts['ja-bold']]: 'NotoSansJP_700Bold.ttf',
  },
};

export function preparePage(
  editorHtml: string,
  css: string,
  platform: keyof typeof fontFiles,
): string {
  const faces = Object.entries(fontFiles[platform]).map(
    ([family, file]) =>
      `@font-face { font-family: '${family}'; src: local('${family}'), url('${file}'); }`,
  );
  const head = `<meta http-equiv="Content-Security-Policy" content="${policy}" /><style>${faces.join('')}${css}</style>`;
  return editorHtml
    .replace('<html lang="en">', '<html lang="ja">')
    .replace('<title>', title => head + title);
}
