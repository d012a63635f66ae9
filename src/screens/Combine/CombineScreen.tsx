import { Screen } from '../../components/Screen';

export function CombineScreen() {
  return (
    <Screen type="tab" title="Combine">
      {null}
    </Screen>
  );
}
