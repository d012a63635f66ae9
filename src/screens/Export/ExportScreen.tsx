import { Screen } from '../../components/Screen';

export function ExportScreen() {
  return (
    <Screen type="stack" title="Export">
      {null}
    </Screen>
  );
}
