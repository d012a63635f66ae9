import type { GoalProgress } from '../../../analytics/goals';
import type { Streaks } from '../../../analytics/streaks';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import type { StatisticItem } from './statisticItems';

const STREAK_NAMES = ['current', 'longest', 'shortest'] as const;

export function listStreakItems(
  streaks: Streaks,
  goalProgress: GoalProgress | undefined,
  { formatNumber }: Formatter,
): StatisticItem[] {
  const { period, currentStreak } = streaks;
  const isActive = currentStreak > 0 && goalProgress?.status !== 'exceeded';
  const explanationValues = {
    periods: i18n.t(`charts.groupUnit.${period}_other`),
    condition: i18n.t(`metricDetail.streak.${goalProgress ? 'goalCondition' : 'entryCondition'}`),
  };
  const formatLength = (count: number) => ({
    figure: formatNumber(count),
    unit: i18n.t(`charts.groupUnit.${period}`, { count }),
  });

  return STREAK_NAMES.map(name => {
    const periodCount = streaks[`${name}Streak`];
    return {
      label: i18n.t(`metricDetail.streak.${name}.label`),
      value: periodCount === undefined ? undefined : formatLength(periodCount),
      explanation: i18n.t(`metricDetail.streak.${name}.explanation`, explanationValues),
      isActiveStreak: name === 'current' && isActive,
    };
  });
}
