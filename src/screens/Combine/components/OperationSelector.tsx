import { useTranslation } from 'react-i18next';
import { findUnavailableReason } from '../../../analytics/combined/availability';
import { HelperText } from '../../../components/HelperText';
import { TileSelector } from '../../../components/TileSelector';
import { COMBINE_OPERATIONS, type CombineOperation } from '../../../models/chartConfig';
import type { Metric } from '../../../models/metric';
import { formatUnavailableReasons } from '../services/combinationText';
import { OPERATION_ICONS } from './operationIcons';

interface OperationSelectorProps {
  metrics: Metric[];
  operation: CombineOperation;
  onChange(operation: CombineOperation): void;
}

export function OperationSelector({ metrics, operation, onChange }: OperationSelectorProps) {
  const { t } = useTranslation();
  const options = COMBINE_OPERATIONS.map(value => ({
    value,
    label: t(`combine.operations.${value}`),
    icon: OPERATION_ICONS[value],
    disabled: findUnavailableReason(value, metrics) !== undefined,
  }));
  return (
    <>
      <TileSelector
        label={t('combine.operation')}
        options={options}
        value={operation}
        onChange={onChange}
      />
      {formatUnavailableReasons(metrics).map(reason => (
        <HelperText key={reason} text={reason} />
      ))}
    </>
  );
}
