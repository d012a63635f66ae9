import { useTranslation } from 'react-i18next';
import { TileSelector } from '../../../components/TileSelector';
import { getMetricIcon } from '../../../models/icons';
import { METRIC_KINDS, type MetricKind } from '../../../models/metric';

interface KindSelectorProps {
  label: string;
  value: MetricKind;
  isLocked: boolean;
  onChange(kind: MetricKind): void;
}

export function KindSelector({ isLocked, ...selectorProps }: KindSelectorProps) {
  const { t } = useTranslation();
  const options = METRIC_KINDS.map(kind => ({
    value: kind,
    label: t(`common.kind.${kind}`),
    icon: getMetricIcon({ kind }),
    disabled: isLocked && kind !== selectorProps.value,
  }));
  return <TileSelector options={options} {...selectorProps} />;
}
