/** How a note's body looks. The editor is a web page, which classes do not reach. */
import { fonts, gutter, typeScale, type Palette } from './tokens';

export function noteCss(
  palette: Palette,
  placeholder: string,
  fontScale: number,
): string {
  const { size, line } = typeScale.prose;
  return `
    .ProseMirror {
      box-sizing: border-box;
      min-height: 100%;
      padding: 12px ${gutter}px 48px;
      outline: none;
      font: ${size * fontScale}px/${line / size} '${fonts['ja-regular']}', sans-serif;
      color: ${palette.ink};
      caret-color: ${palette.accent};
      line-break: strict;
    }
    .ProseMirror :is(h1, h2, h3, strong) { font-family: '${fonts['ja-bold']}', sans-serif; font-weight: bold; font-synthesis: style; }
    .ProseMirror :is(h1, h2, h3) { margin: 1em 0 0.35em; line-height: 1.35; }
    .ProseMirror h1 { font-size: 1.25em; }
    .ProseMirror h2 { font-size: 1.0625em; }
    .ProseMirror h3 { font-size: 1em; }
    .ProseMirror :is(p, ul, ol) { margin: 0 0 0.5em; }
    .ProseMirror :is(ul, ol) { padding-left: 1.6em; }
    .ProseMirror ul { list-style: disc; }
    .ProseMirror ol { list-style: decimal; }
    .ProseMirror li > :is(p, ul, ol) { margin-bottom: 0.2em; }
    .ProseMirror li::marker { color: ${palette['ink-faint']}; }
    .ProseMirror > :first-child { margin-top: 0; }
    .ProseMirror mark { color: inherit; background: ${palette['amber-tint']}; box-shadow: 0 2px ${palette['amber-line']}; }
    .ProseMirror > p:only-child:has(> br:only-child.ProseMirror-trailingBreak)::before {
      content: ${JSON.stringify(placeholder)};
      float: left;
      height: 0;
      color: ${palette['ink-faint']};
      pointer-events: none;
    }`;
}
