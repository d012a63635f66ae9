import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useStyles } from '../styles/AccountSection.styles';
import { ACTION_ICONS } from './actionIcons';

interface AccountSectionProps {
  email: string;
  customServerUrl?: string;
  isOffline: boolean;
  onSignOut(): void;
  onDeleteData(): void;
  onDeleteAccount(): void;
}

export function AccountSection({
  email,
  customServerUrl,
  isOffline,
  onSignOut,
  onDeleteData,
  onDeleteAccount,
}: AccountSectionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const offlineText = isOffline ? t('account.access.offline') : undefined;
  return (
    <>
      <Section title={t('account.accountSection')}>
        <ListGroup>
          <ListRow
            icon="account-circle-outline"
            title={email}
            subtitle={customServerUrl}
            trailing={
              <Button
                isCompact
                variant="text"
                label={t('account.signOut.label')}
                onPress={onSignOut}
                style={styles.signOutButton}
              />
            }
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          isDestructive
          icon={ACTION_ICONS.deleteData}
          title={t('account.deleteData.label')}
          subtitle={offlineText ?? t('account.deleteData.description')}
          disabled={isOffline}
          onPress={onDeleteData}
        />
        <ListRow
          isDestructive
          icon="account-remove-outline"
          title={t('account.deleteAccount.label')}
          subtitle={offlineText}
          disabled={isOffline}
          onPress={onDeleteAccount}
        />
      </ListGroup>
    </>
  );
}
