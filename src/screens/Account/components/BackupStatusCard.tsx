import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HelperText } from '../../../components/HelperText';
import { IconBadge } from '../../../components/IconBadge';
import { Typography } from '../../../components/Typography';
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
          <Typography variant="caption" color="textSecondary">
            {t('account.status.lastSaved')}
          </Typography>
          <Typography variant="heading">{status.saveTime}</Typography>
        </View>
      </View>
      <View style={styles.figures}>
        {status.figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Typography variant="subheading" weight="bold">
              {value}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {label}
            </Typography>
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
