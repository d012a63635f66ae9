import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from '../../src/components/KeyboardAwareScrollView';
import { TextField } from '../../src/components/TextField';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function setFieldLayout({ top, height }) {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, top, 320, height));
}

function fireScrollViewEvent(eventName, ...eventArguments) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), eventName, ...eventArguments);
}

function setViewportHeight(height) {
  fireScrollViewEvent('layout', { nativeEvent: { layout: { height } } });
}

/** Focuses a field from y=500 to y=548 in a viewport of height 700. */
function renderFocusedField() {
  scrollTo.mockClear();
  render(
    <KeyboardAwareScrollView>
      <TextField label="Goal" />
    </KeyboardAwareScrollView>,
  );
  setFieldLayout({ top: 500, height: 48 });
  setViewportHeight(700);
  fireEvent(screen.getByLabelText('Goal'), 'focus');
}

describe('KeyboardAwareScrollView', () => {
  it('does not scroll to a field that is visible', () => {
    renderFocusedField();

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('scrolls the focused field above the keyboard', () => {
    renderFocusedField();

    setViewportHeight(400);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 164, animated: true });
  });

  it('scrolls to the end of a focused field that grows', () => {
    renderFocusedField();

    setFieldLayout({ top: 500, height: 200 });
    fireScrollViewEvent('contentSizeChange', 320, 716);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 16, animated: true });
  });

  it('scrolls up to a focused field above the viewport', () => {
    renderFocusedField();

    fireScrollViewEvent('scroll', { nativeEvent: { contentOffset: { y: 900 } } });
    setViewportHeight(400);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 500, animated: true });
  });

  it('does not scroll back when other content grows', () => {
    renderFocusedField();

    fireScrollViewEvent('scroll', { nativeEvent: { contentOffset: { y: 900 } } });
    fireScrollViewEvent('contentSizeChange', 320, 2000);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('does not scroll back when the viewport grows', () => {
    renderFocusedField();

    fireScrollViewEvent('scroll', { nativeEvent: { contentOffset: { y: 900 } } });
    setViewportHeight(800);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('does not scroll to a field that has lost focus', () => {
    renderFocusedField();

    fireEvent(screen.getByLabelText('Goal'), 'blur');
    setViewportHeight(400);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
