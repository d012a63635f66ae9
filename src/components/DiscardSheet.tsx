import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../hooks/useDiscardGuard';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      sheet={guard.sheet}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.discardChanges}
    />
  );
}
