import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetState } from '../hooks/useSheet';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps {
  sheet: SheetState;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Default: true. */
  isDestructive?: boolean;
  /** Runs after the sheet is hidden. */
  onConfirm(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  sheet,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      sheet={sheet}
      title={title}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => sheet.closeAndRun(onConfirm)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheet.close}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
