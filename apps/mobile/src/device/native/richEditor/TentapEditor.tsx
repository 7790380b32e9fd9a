/** The rich editor on a phone: tentap, in a web view. */
import {
  editorHtml,
  RichText,
  useBridgeState,
  useEditorBridge,
  type EditorBridge,
} from '@10play/tentap-editor';
import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';

import type { RichEditorProps } from '../../richEditor';
import { editsBridge, formatBridges, labelBridge } from './bridges';
import { commandsOf, stateOf } from './controls';
import { preparePage } from './page';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const fontFolder =
  platform === 'ios' ? `${MainBundlePath}/` : 'file:///android_asset/';

/** An origin that is not listed would be handed to the system's browser. */
const everyOrigin = ['*'];

function isOwnPage({ url }: { url: string }): boolean {
  return url.startsWith('file:') || url === 'about:blank';
}

/** The system may end a web view to free memory. Its successor starts from the latest edit. */
export const TentapEditor = memo(function TentapEditor({
  initialHtml,
  onChange,
  ...rest
}: RichEditorProps): ReactNode {
  const latest = useRef(initialHtml);
  const [start, setStart] = useState({ count: 0, html: initialHtml });
  const keep = useCallback(
    (html: string) => {
      latest.current = html;
      onChange(html);
    },
    [onChange],
  );
  return (
    <EditorPage
      {...rest}
      key={start.count}
      initialHtml={start.html}
      onChange={keep}
      onEnded={() => setStart({ count: start.count + 1, html: latest.current })}
    />
  );
});

function EditorPage({
  ref,
  initialHtml,
  label,
  css,
  onChange,
  onStateChange,
  onEnded,
}: RichEditorProps & { onEnded: () => void }): ReactNode {
  // Made once, since a new source would reload the page with its first content.
  const [options] = useState(() => ({
    initialContent: initialHtml,
    bridgeExtensions: [
      ...formatBridges,
      labelBridge(label),
      editsBridge(onChange),
    ],
    customSource: preparePage(editorHtml, css, platform),
    webviewBaseURL: fontFolder,
    // Its own mark for a selection is a pale blue that hides light text.
    disableColorHighlight: true,
    theme: { webview: { backgroundColor: 'transparent' } },
  }));
  const editor = useEditorBridge(options);

  useImperativeHandle(ref, () => commandsOf(editor));
  useEffect(() => editor.injectCSS(css), [editor, css]);

  return (
    <>
      <RichText
        editor={editor}
        originWhitelist={everyOrigin}
        onShouldStartLoadWithRequest={isOwnPage}
        textZoom={100} // The style sheet has already applied the system's text size.
        dataDetectorTypes={['none']}
        onContentProcessDidTerminate={onEnded}
        onRenderProcessGone={onEnded}
      />
      <StateReporter editor={editor} onStateChange={onStateChange} />
    </>
  );
}

/** Apart from the page, because tentap rebuilds its injected script whenever that renders. */
function StateReporter({
  editor,
  onStateChange,
}: Pick<RichEditorProps, 'onStateChange'> & { editor: EditorBridge }): null {
  const state = useBridgeState(editor);
  useEffect(() => onStateChange(stateOf(state)), [state, onStateChange]);
  return null;
}
