import { Screen } from '../../components/Screen';

export function ChartSettingsScreen() {
  return (
    <Screen type="modal" title="ChartSettings">
      {null}
    </Screen>
  );
}
