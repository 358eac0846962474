import {
  type PropsWithChildren,
  createContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast, type ToastRequest} from 'src/components/overlays/Toast';
import {durations} from 'src/theme';

import {useProvided} from './useProvided';

type Show = (message: string, action?: ToastRequest['action']) => void;

const ToastContext = createContext<{show: Show; error: Show} | null>(null);

export const useToast = () => useProvided(ToastContext);

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const controls = useMemo<{show: Show; error: Show}>(
    () => ({
      show: (message, action) => setToast({message, action}),
      error: (message, action) => setToast({message, action, failed: true}),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.failed || toast.action ? durations.longToast : durations.toast,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} onDone={() => setToast(null)} />}
    </ToastContext>
  );
}
