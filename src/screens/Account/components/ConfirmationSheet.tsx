import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { HelperText } from '../../../components/HelperText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { Sheet } from '../../../hooks/useSheet';
import type { PendingConfirmation } from '../viewmodel/useAccountActions';

export function ConfirmationSheet({ sheet }: { sheet: Sheet<PendingConfirmation> }) {
  const { t } = useTranslation();
  if (!sheet.value) {
    return null;
  }
  const { counts, warning, ...confirmation } = sheet.value;
  return (
    <ConfirmSheet sheet={sheet} {...confirmation}>
      {counts && (
        <ListGroup>
          <ListRow
            accessible
            icon="cellphone"
            title={t('account.comparison.phone')}
            value={counts.phone}
          />
          <ListRow
            accessible
            icon="cloud-outline"
            title={t('account.comparison.backup')}
            value={counts.backup}
          />
        </ListGroup>
      )}
      {warning !== undefined && <HelperText text={warning} />}
    </ConfirmSheet>
  );
}
