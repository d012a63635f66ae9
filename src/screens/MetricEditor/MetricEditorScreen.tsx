import { Screen } from '../../components/Screen';

export function MetricEditorScreen() {
  return (
    <Screen type="modal" title="MetricEditor">
      {null}
    </Screen>
  );
}
