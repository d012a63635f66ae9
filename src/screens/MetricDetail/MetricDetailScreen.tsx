import { Screen } from '../../components/Screen';

export function MetricDetailScreen() {
  return (
    <Screen type="stack" title="MetricDetail">
      {null}
    </Screen>
  );
}
