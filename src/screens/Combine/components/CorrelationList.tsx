import { useTranslation } from 'react-i18next';
import type { Correlation } from '../../../analytics/correlations/correlation';
import type { CorrelationReport } from '../../../analytics/correlations/searchCorrelations';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MetricBadge } from '../../../components/MetricBadge';
import { Section } from '../../../components/Section';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatCorrelationFigures, formatCorrelationTitle } from '../services/correlationText';
import { CorrelationStatus } from './CorrelationStatus';

interface CorrelationListProps {
  /** Undefined while the search runs. */
  report?: CorrelationReport;
  onOpen(correlation: Correlation): void;
}

export function CorrelationList({ report, onOpen }: CorrelationListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const correlations = report?.correlations ?? [];
  return (
    <Section title={t('combine.patterns.title')}>
      <ListGroup>
        {correlations.length === 0 && <CorrelationStatus report={report} />}
        {correlations.map(correlation => (
          <ListRow
            key={correlation.predictor.metric.id + correlation.outcome.metric.id}
            hasChevron
            leading={<MetricBadge metric={correlation.predictor.metric} />}
            title={formatCorrelationTitle(correlation)}
            subtitle={formatCorrelationFigures(correlation, formatter)}
            onPress={() => onOpen(correlation)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
