import { Screen } from '../../components/Screen';

export function AccountScreen() {
  return (
    <Screen type="stack" title="Account">
      {null}
    </Screen>
  );
}
