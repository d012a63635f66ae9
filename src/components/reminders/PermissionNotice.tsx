import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useStyles } from './styles/PermissionNotice.styles';

export function PermissionNotice({ onEnable }: { onEnable(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <AppText role="alert" weight="semibold">
        {t('reminders.permission.title')}
      </AppText>
      <AppText variant="bodySmall" color="textOnVariant">
        {t('reminders.permission.message')}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={t('reminders.permission.openSettings')}
        onPress={onEnable}
        style={styles.button}
      />
    </View>
  );
}
