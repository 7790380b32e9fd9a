/** The parts of tentap that a note uses. Leaving one out also keeps it out of pasted text. */
import {
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CoreBridge,
  CoreEditorActionType,
  HardBreakBridge,
  HeadingBridge,
  HighlightBridge,
  HistoryBridge,
  ItalicBridge,
  OrderedListBridge,
  type CoreMessages,
} from '@10play/tentap-editor';

export const formatBridges = [
  CoreBridge,
  HistoryBridge,
  HardBreakBridge,
  BoldBridge,
  ItalicBridge,
  HighlightBridge,
  HeadingBridge.configureExtension({ levels: [1, 2, 3] }),
  BulletListBridge,
  OrderedListBridge,
];

const { EditorReady, ContentUpdate, GetHTML, SendHTMLToNative } =
  CoreEditorActionType;

type Listener = BridgeExtension<unknown, unknown, CoreMessages>;

export function labelBridge(label: string): Listener {
  return new BridgeExtension<unknown, unknown, CoreMessages>({
    forceName: 'label',
    onEditorMessage({ type }, editor) {
      if (type === EditorReady) {
        editor.injectJS(
          `document.querySelector('.ProseMirror')?.setAttribute('aria-label', ${JSON.stringify(label)}); true;`,
        );
      }
      return false;
    },
  });
}

/**
 * Reports the HTML after each edit. Tentap's `onChange` also fires when nothing
 * changed, and its `getHTML()` keeps every answer in memory until the app ends.
 */
export function editsBridge(onEdit: (html: string) => void): Listener {
  let send: (message: CoreMessages) => void;
  let html: string | undefined;
  return new BridgeExtension<unknown, unknown, CoreMessages>({
    forceName: 'edits',
    extendEditorInstance(sendToPage) {
      send = sendToPage;
    },
    onEditorMessage({ type, payload }) {
      if (type === EditorReady || type === ContentUpdate) {
        send({ type: GetHTML, payload: { messageId: type } });
      } else if (type === SendHTMLToNative && payload.content !== html) {
        html = payload.content;
        if (payload.messageId === ContentUpdate) {
          onEdit(html);
        }
      }
      return false;
    },
  });
}
