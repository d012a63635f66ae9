import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

export function TodayButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="calendar-today"
      label={t('journal.backToToday')}
      onPress={onPress}
    />
  );
}
