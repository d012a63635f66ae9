import { Screen } from '../../components/Screen';

export function JournalScreen() {
  return (
    <Screen type="tab" title="Journal">
      {null}
    </Screen>
  );
}
