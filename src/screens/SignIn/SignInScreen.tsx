import { Screen } from '../../components/Screen';

export function SignInScreen() {
  return (
    <Screen type="modal" title="SignIn">
      {null}
    </Screen>
  );
}
