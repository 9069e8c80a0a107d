import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';
import { useDialogStore } from '@/store/dialogStore';
import { useToastStore } from '@/store/toastStore';
import { Dialog } from './Dialog';
import { ToastBar } from './ToastBar';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

interface Props {
  inSheet?: boolean;
  children: ReactNode;
}

/**
 * Shows the dialog and the toast over its children. A native modal covers the whole app, and iOS
 * presents no second one beside it, so every sheet is a host too and only the topmost shows them.
 */
export function OverlayHost({ inSheet, children }: Props): ReactElement {
  const id = useId();
  const onTop = useOpenSheets(({ ids }) => ids.at(-1) === (inSheet ? id : undefined));
  const question = useDialogStore(({ questions }) => (onTop ? questions.at(0) : undefined));
  const toast = useToastStore((state) => (onTop ? state.toast : undefined));
  // A phone hides what lies under a modal from screen readers by itself.
  const covered = question !== undefined || (Platform.OS === 'web' && !onTop);

  useEffect(() => {
    if (!inSheet) return;
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id, inSheet]);

  return (
    <View className="flex-1">
      <View collapsable={false} className="flex-1" aria-hidden={covered}>
        {children}
      </View>
      {question && <Dialog question={question} />}
      {toast && <ToastBar toast={toast} />}
    </View>
  );
}
