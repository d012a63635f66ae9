import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { useStyles } from '../styles/ProgressRow.styles';

/** The rest of the bar stands for writing the file, which reports no progress. */
const ROW_STAGE_SHARE = 0.5;

interface ProgressRowProps {
  /** The share of rows added so far. */
  fraction: number;
  onCancel(): void;
}

export function ProgressRow({ fraction, onCancel }: ProgressRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(fraction < 1 ? 'exportScreen.addingRows' : 'exportScreen.writingFile');
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <AppText variant="bodySmall" color="textSecondary" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar label={label} fraction={fraction * ROW_STAGE_SHARE} />
      </View>
      <Button isCompact variant="text" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
