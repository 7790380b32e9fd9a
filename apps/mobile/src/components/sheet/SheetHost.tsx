/** The app's one bottom sheet. iOS cannot show two modals at once, so every sheet takes its turn here. */
import {
  createContext,
  Fragment,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

import { useT } from '../../i18n/wording';
import { useRequiredContext } from '../../react/useRequiredContext';
import { DoubleTapGuard, guardDoubleTap } from '../DoubleTapGuard';
import { ToastOutlet } from '../toast/ToastOutlet';
import { SheetPanel, SLIDE_MS } from './SheetPanel';

export interface Sheets {
  /** Shows `content`, in place of any open sheet. It keeps the props given here, so it reads live data through hooks. */
  show(content: ReactNode): void;
  /** Settles once the sheet has gone, when it is safe to open a system dialog. */
  close(): Promise<void>;
  /** Settles when the sheet now showing is replaced or starts to close. */
  dismissed(): Promise<void>;
}

const SheetsContext = createContext<Sheets | null>(null);

function settle(waiting: (() => void)[]): void {
  waiting.splice(0).forEach(resolve => resolve());
}

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const [sheet, setSheet] = useState({
    open: false,
    turn: 0,
    content: null as ReactNode,
  });
  const wanted = useRef(false);
  const onScreen = useRef(false);
  const untilHidden = useRef<(() => void)[]>([]);
  const untilDismissed = useRef<(() => void)[]>([]);

  const sheets = useMemo<Sheets>(
    () => ({
      show(content) {
        Keyboard.dismiss();
        guardDoubleTap();
        settle(untilDismissed.current);
        wanted.current = true;
        onScreen.current = true;
        setSheet(({ turn }) => ({ open: true, turn: turn + 1, content }));
      },
      async close() {
        settle(untilDismissed.current);
        wanted.current = false;
        if (onScreen.current) {
          guardDoubleTap();
          setSheet(current => ({ ...current, open: false }));
          await new Promise<void>(resolve => untilHidden.current.push(resolve));
        }
      },
      dismissed: () =>
        new Promise(resolve => untilDismissed.current.push(resolve)),
    }),
    [],
  );

  function onHidden(): void {
    onScreen.current = wanted.current;
    settle(untilHidden.current);
  }

  return (
    <SheetsContext value={sheets}>
      <DoubleTapGuard>
        {children}
        {!sheet.open && <ToastOutlet edge="bottom" />}
      </DoubleTapGuard>
      <Modal
        aria-label={t('common.sheet')}
        isVisible={sheet.open}
        hasBackdrop={false}
        animationIn="fadeIn"
        animationOut="fadeOut"
        animationInTiming={SLIDE_MS / 2}
        animationOutTiming={SLIDE_MS}
        statusBarTranslucent
        onBackButtonPress={sheets.close}
        useNativeDriver={Platform.OS !== 'web'}
        // iOS dismisses a little after the fade, and can present nothing until then.
        {...(Platform.OS === 'ios'
          ? { onDismiss: onHidden }
          : { onModalHide: onHidden })}
        style={styles.modal}
      >
        <DoubleTapGuard>
          <SheetPanel open={sheet.open} onClose={sheets.close}>
            <Fragment key={sheet.turn}>{sheet.content}</Fragment>
          </SheetPanel>
          {sheet.open && <ToastOutlet edge="top" />}
        </DoubleTapGuard>
      </Modal>
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  return useRequiredContext(SheetsContext);
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
