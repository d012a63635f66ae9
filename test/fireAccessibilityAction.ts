import { fireEvent } from '@testing-library/react-native';

type TestElement = Parameters<typeof fireEvent>[0];

export function fireAccessibilityAction(element: TestElement, actionName: string): void {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
