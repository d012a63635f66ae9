import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { TransferProgress } from '../../repositories/backup/sendRequest';
import { AppText } from '../AppText';
import { useStyles } from './styles/ServerActionSheet.styles';

export function ActionProgress({ progress }: { progress?: TransferProgress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const isUploadComplete = progress?.direction === 'upload' && progress.fraction === 1;
  const transfer = isUploadComplete ? undefined : progress;
  return (
    <View accessible role="progressbar" style={[styles.content, styles.row]}>
      <View style={styles.spinner}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      <View style={styles.text}>
        <AppText weight="medium">
          {t(`account.progress.${transfer?.direction ?? 'waiting'}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('account.progress.hint')}
        </AppText>
      </View>
      {transfer?.fraction !== undefined && (
        <AppText variant="subheading">{formatPercent(Math.floor(transfer.fraction * 100))}</AppText>
      )}
    </View>
  );
}
