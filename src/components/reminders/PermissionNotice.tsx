import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Typography } from '../Typography';
import { useStyles } from './styles/PermissionNotice.styles';

export function PermissionNotice({ onEnable }: { onEnable(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Typography role="alert" weight="semibold">
        {t('reminders.permission.title')}
      </Typography>
      <Typography variant="bodySmall" color="textOnVariant">
        {t('reminders.permission.message')}
      </Typography>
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
