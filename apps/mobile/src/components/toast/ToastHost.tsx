/** Brief messages that may be missed, one at a time. */
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '../../react/useRequiredContext';
import { guardDoubleTap } from '../DoubleTapGuard';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  action?: ToastAction;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const PLAIN_MS = 2500;
const WITH_ACTION_MS = 6000;

const ShowContext = createContext<ShowToast | null>(null);
const HideContext = createContext<(() => void) | null>(null);
const CurrentContext = createContext<Toast | null>(null);

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const show = useCallback<ShowToast>((message, action) => {
    function act(): void {
      guardDoubleTap();
      setToast(null);
      action?.onPress();
    }
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, action: action && { ...action, onPress: act } });
  }, []);

  const hide = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        toast.action ? WITH_ACTION_MS : PLAIN_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ShowContext value={show}>
      <HideContext value={hide}>
        <CurrentContext value={toast}>{children}</CurrentContext>
      </HideContext>
    </ShowContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowContext);
}

/** For a bar that comes up where an earlier toast may still be standing. */
export function useClearOfToast(): void {
  const hide = useRequiredContext(HideContext);
  useEffect(hide, [hide]);
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentContext);
}
