import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Figure } from '../../../components/Figure';
import type { Sheet } from '../../../hooks/useSheet';
import type { StatisticItem } from '../services/statisticItems';

interface StatisticSheetProps {
  sheet: Sheet<StatisticItem>;
  children?: ReactNode;
}

/** Explains the statistic passed to sheet.open(). */
export function StatisticSheet({ sheet, children }: StatisticSheetProps) {
  const { t } = useTranslation();
  if (!sheet.value) {
    return null;
  }
  const { label, value, explanation } = sheet.value;
  return (
    <BottomSheet
      sheet={sheet}
      title={label}
      footer={<Button variant="secondary" label={t('common.done')} onPress={sheet.close} />}
    >
      {value && <Figure variant="title" {...value} />}
      <AppText color="textSecondary">{explanation}</AppText>
      {children}
    </BottomSheet>
  );
}
