import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';

import { ConfirmDialog, type ConfirmDialogContent } from '@/components/ui/ConfirmDialog';
import { useRequiredContext } from '@/hooks/useRequiredContext';

/** `dismiss` is the back button or a tap outside the dialog. */
type DialogResult = 'confirm' | 'cancel' | 'dismiss';

type ShowDialog = (content: ConfirmDialogContent) => Promise<DialogResult>;

interface DialogRequest {
  content: ConfirmDialogContent;
  resolve: (result: DialogResult) => void;
}

const ConfirmDialogContext = createContext<ShowDialog | null>(null);

export function ConfirmDialogProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<DialogRequest | null>(null);

  const showDialog = useCallback<ShowDialog>(
    content => new Promise(resolve => setRequest({ content, resolve })),
    []
  );

  function closeDialog(result: DialogResult): void {
    setRequest(null);
    request?.resolve(result);
  }

  return (
    <ConfirmDialogContext value={showDialog}>
      {children}
      {request && (
        <ConfirmDialog
          {...request.content}
          onConfirm={() => closeDialog('confirm')}
          onCancel={() => closeDialog('cancel')}
          onDismiss={() => closeDialog('dismiss')}
        />
      )}
    </ConfirmDialogContext>
  );
}

export function useConfirmDialog(): ShowDialog {
  return useRequiredContext(ConfirmDialogContext, 'ConfirmDialogContext');
}
