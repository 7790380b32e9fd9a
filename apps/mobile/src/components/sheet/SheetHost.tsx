/** The app's one bottom sheet, in which every sheet takes its turn. */
import {
  createContext,
  useCallback,
  useContext,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';

import { useRequiredContext } from '../../react/useRequiredContext';
import { DoubleTapGuard, guardDoubleTap } from '../DoubleTapGuard';
import { ToastOutlet } from '../toast/ToastOutlet';
import { SheetModal } from './SheetModal';

export interface Sheets {
  /** Shows `content`, in place of any open sheet. It keeps the props given here, so it reads live data through hooks. */
  show(content: ReactNode): void;
  /** Keeps `content` drawn out of sight while no sheet is showing, so that showing it takes no time. */
  standBy(content: ReactNode): void;
  /** Settles once the sheet has gone. */
  close(): Promise<void>;
  /** Settles when the sheet now showing is replaced or starts to close. */
  dismissed(): Promise<void>;
}

interface Shown {
  content: ReactNode;
  open: boolean;
  /** How many sheets it has replaced since one came up. The first may be the one that stood by. */
  turn: number;
}

const SheetsContext = createContext<Sheets | null>(null);

/** Not a prop, so that new wording leaves the sheet's frame alone. */
const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return useContext(ContentContext);
}

function settle(waiting: (() => void)[]): void {
  waiting.splice(0).forEach(resolve => resolve());
}

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<Shown | null>(null);
  const [expected, setExpected] = useState<ReactNode>(null);
  // After another sheet has gone, the one that stands by comes back in the background.
  const standing = useDeferredValue(shown === null) ? expected : null;
  const stage = useRef<'open' | 'closing' | 'gone'>('gone');
  const untilGone = useRef<(() => void)[]>([]);
  const untilDismissed = useRef<(() => void)[]>([]);

  const sheets = useMemo<Sheets>(
    () => ({
      show(content) {
        Keyboard.dismiss();
        guardDoubleTap();
        settle(untilDismissed.current);
        stage.current = 'open';
        setShown(last => ({
          content,
          open: true,
          turn: last ? last.turn + 1 : 0,
        }));
      },
      standBy: setExpected,
      async close() {
        settle(untilDismissed.current);
        if (stage.current !== 'gone') {
          guardDoubleTap();
          stage.current = 'closing';
          setShown(last => last && { ...last, open: false });
          await new Promise<void>(resolve => untilGone.current.push(resolve));
        }
      },
      dismissed: () =>
        new Promise(resolve => untilDismissed.current.push(resolve)),
    }),
    [],
  );

  const onGone = useCallback(() => {
    if (stage.current === 'closing') {
      stage.current = 'gone';
      setShown(null);
    }
    settle(untilGone.current);
  }, []);

  const { open = false, turn = 0 } = shown ?? {};
  const slot = useMemo(() => <Content key={turn} />, [turn]);
  return (
    <SheetsContext value={sheets}>
      <DoubleTapGuard>
        <View
          collapsable={false}
          accessibilityElementsHidden={open}
          importantForAccessibility={open ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
        {(shown || standing) && (
          <ContentContext value={shown?.content ?? standing}>
            <SheetModal
              stage={shown ? (open ? 'open' : 'closing') : 'standingBy'}
              turn={turn}
              onClose={sheets.close}
              onGone={onGone}
            >
              {slot}
            </SheetModal>
          </ContentContext>
        )}
        <ToastOutlet edge={open ? 'top' : 'bottom'} />
      </DoubleTapGuard>
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  return useRequiredContext(SheetsContext);
}
