import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';

import { AppText } from './AppText';
import { ButtonPair } from './ButtonPair';
import { ModalOverlay } from './ModalOverlay';
import type { PictogramName } from './Pictogram';
import { RoundIcon } from './RoundIcon';

export interface ConfirmDialogContent {
  icon: PictogramName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmDialogContent, PropsWithChildren {
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  cancelLabel,
  onDismiss,
  children,
  ...buttonProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ModalOverlay placement="center" onDismiss={onDismiss}>
      <View style={styles.content}>
        <RoundIcon
          name={icon}
          tone={buttonProps.isDestructive ? colors.danger : colors.info}
          size={64}
        />
        <AppText variant="cardTitle" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText style={styles.text}>{message}</AppText>
      </View>
      {children}
      <ButtonPair cancelLabel={cancelLabel ?? t('common.cancel')} {...buttonProps} />
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 10, paddingVertical: 8 },
  text: { textAlign: 'center' },
});
