import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

export function ChartSettingsButton({ title, onPress }: { title: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="tune-variant"
      color="textSecondary"
      label={t('charts.list.settings', { title })}
      onPress={onPress}
    />
  );
}
