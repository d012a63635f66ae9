import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ACTION_ICONS } from './actionIcons';

const ACTIONS = ['sync', 'save', 'restore', 'deleteData'] as const;

export function SignedOutActionList({ onSignIn }: { onSignIn(): void }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {ACTIONS.map(action => (
        <ListRow
          key={action}
          hasChevron
          icon={ACTION_ICONS[action]}
          title={t(`account.${action}.label`)}
          subtitle={t('account.access.signInRequired')}
          onPress={onSignIn}
        />
      ))}
    </ListGroup>
  );
}
