import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import type { Sheet } from '../../../hooks/useSheet';
import type { Workbook } from '../../../repositories/backup/apiTypes';

interface WorkbookMenuProps {
  menuSheet: Sheet<Workbook>;
  deleteSheet: Sheet;
  onShare(workbook: Workbook): void;
  onDelete(workbook: Workbook): void;
}

export function WorkbookMenu({ menuSheet, deleteSheet, onShare, onDelete }: WorkbookMenuProps) {
  const { t } = useTranslation();
  const workbook = menuSheet.value;
  if (!workbook) {
    return null;
  }
  return (
    <>
      <MenuSheet
        sheet={menuSheet}
        title={workbook.name}
        items={[
          {
            icon: 'export-variant',
            title: t('savedWorkbooks.share.label'),
            onPress: () => onShare(workbook),
          },
          {
            icon: 'trash-can-outline',
            title: t('common.delete'),
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('savedWorkbooks.delete.confirmTitle')}
        message={t('savedWorkbooks.delete.confirmMessage', { name: workbook.name })}
        confirmLabel={t('savedWorkbooks.delete.confirm')}
        onConfirm={() => onDelete(workbook)}
      />
    </>
  );
}
