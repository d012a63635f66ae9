import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HelperText } from '../../../components/HelperText';
import { IconBadge } from '../../../components/IconBadge';
import { useTheme } from '../../../hooks/useTheme';
import { useStyles } from '../styles/AccountCard.styles';
import type { BackupStatus } from '../viewmodel/useBackupStatus';

interface BackupStatusCardProps {
  status: BackupStatus;
  isOffline: boolean;
  isBusy: boolean;
  onSync(): void;
}

export function BackupStatusCard({ status, isOffline, isBusy, onSync }: BackupStatusCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <IconBadge
          icon={status.hasBackup ? 'cloud-check-outline' : 'cloud-outline'}
          tint={colors.accent}
        />
        <View style={styles.title}>
          <AppText variant="caption" color="textSecondary">
            {t('account.status.lastSaved')}
          </AppText>
          <AppText variant="heading">{status.saveTime}</AppText>
        </View>
      </View>
      <View style={styles.figures}>
        {status.figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <AppText variant="subheading" weight="bold">
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {status.notice && <HelperText {...status.notice} />}
      <Button
        icon={isOffline ? 'cloud-off-outline' : 'sync'}
        label={t(isOffline ? 'account.access.offline' : 'account.sync.label')}
        variant={isOffline ? 'secondary' : 'primary'}
        isDimmed={false}
        disabled={isOffline}
        isBusy={isBusy}
        onPress={onSync}
      />
    </Card>
  );
}
