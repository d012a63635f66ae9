import { Screen } from '../../components/Screen';

export function SavedWorkbooksScreen() {
  return (
    <Screen type="stack" title="SavedWorkbooks">
      {null}
    </Screen>
  );
}
