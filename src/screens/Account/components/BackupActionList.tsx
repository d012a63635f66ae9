import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../hooks/useTheme';
import type { Transfer } from '../viewmodel/useTransferRequest';
import { ACTION_ICONS } from './actionIcons';

const TRANSFERS = ['save', 'restore'] as const;

interface BackupActionListProps {
  isOffline: boolean;
  preparingTransfer?: Transfer;
  workbookCount?: number;
  onTransfer(transfer: Transfer): void;
  onOpenWorkbooks(): void;
}

export function BackupActionList({
  isOffline,
  preparingTransfer,
  workbookCount,
  onTransfer,
  onOpenWorkbooks,
}: BackupActionListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offlineText = isOffline ? t('account.access.offline') : undefined;
  const workbooksText =
    workbookCount === undefined
      ? t('account.workbooks.description')
      : t('account.workbooks.fileCount', { count: workbookCount });
  return (
    <ListGroup>
      {TRANSFERS.map(transfer => (
        <ListRow
          key={transfer}
          icon={ACTION_ICONS[transfer]}
          title={t(`account.${transfer}.label`)}
          subtitle={offlineText ?? t(`account.${transfer}.description`)}
          aria-busy={transfer === preparingTransfer}
          hasChevron={transfer !== preparingTransfer}
          trailing={
            transfer === preparingTransfer && (
              <ActivityIndicator aria-hidden color={colors.accent} />
            )
          }
          disabled={isOffline}
          onPress={() => onTransfer(transfer)}
        />
      ))}
      <ListRow
        hasChevron
        icon="file-excel-outline"
        title={t('savedWorkbooks.title')}
        subtitle={offlineText ?? workbooksText}
        disabled={isOffline}
        onPress={onOpenWorkbooks}
      />
    </ListGroup>
  );
}
