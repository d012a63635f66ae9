import { useTranslation } from 'react-i18next';
import { CHART_FLAGS, isFlagAvailable } from '../../../analytics/charts/availability';
import { MOVING_AVERAGE_WINDOW } from '../../../analytics/charts/timeChart';
import { ListGroup } from '../../../components/ListGroup';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import type { ChartFormProps } from '../viewmodel/useChartForm';

export function OptionsSection({ form }: ChartFormProps) {
  const { t } = useTranslation();
  const { metric, options, updateDraft } = form;
  const comparison = metric.value2Kind ? 'otherMeasurement' : 'precedingRange';
  const hintValues = {
    group: t(`charts.groupUnit.${options.grouping}_one`),
    windowSize: MOVING_AVERAGE_WINDOW,
    comparison: t(`chartSettings.comparison.${comparison}`),
  };
  return (
    <Section title={t('chartSettings.options')}>
      <ListGroup>
        {CHART_FLAGS.map(flag => {
          const isAvailable = isFlagAvailable(options, flag);
          return (
            <SwitchRow
              key={flag}
              title={t(`chartSettings.flag.${flag}.title`)}
              subtitle={
                isAvailable
                  ? t(`chartSettings.flag.${flag}.hint`, hintValues)
                  : t(`chartSettings.flag.${flag}.reason`)
              }
              disabled={!isAvailable}
              isOn={Boolean(options[flag])}
              onChange={isOn => updateDraft({ [flag]: isOn })}
            />
          );
        })}
        <SwitchRow
          title={t('chartSettings.visible.title')}
          subtitle={t('chartSettings.visible.hint')}
          isOn={options.visible}
          onChange={visible => updateDraft({ visible })}
        />
      </ListGroup>
    </Section>
  );
}
