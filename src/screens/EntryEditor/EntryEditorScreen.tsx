import { Screen } from '../../components/Screen';

export function EntryEditorScreen() {
  return (
    <Screen type="modal" title="EntryEditor">
      {null}
    </Screen>
  );
}
