import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { flushStorage } from '../store/persistence';
import { selectHasWriteFailed } from '../store/slices/storageSlice';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useStyles } from './styles/StorageErrorBanner.styles';

export function StorageErrorBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Icon name="alert-circle-outline" color="error" />
      <AppText role="alert" variant="control" weight="regular" style={styles.message}>
        {t('app.writeFailed')}
      </AppText>
      <Button
        isCompact
        variant="text"
        label={t('common.retry')}
        onPress={() => dispatch(flushStorage())}
      />
    </View>
  );
}
