import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { GAP } from '@/constants/theme';
import { renderScreen } from '@dev/testing';
import { renderUi } from '@dev/testing/renderUi';

import { FormScreen, FormSheet, List, showToast, Text, TextField } from '.';

const nameField = <TextField name="name" label="Name" />;

function useNameForm() {
  return useFormik({ initialValues: { name: '' }, onSubmit: jest.fn() });
}

function ScreenEditor() {
  return (
    <FormScreen form={useNameForm()} title="Editor">
      {nameField}
    </FormScreen>
  );
}

function SheetEditor() {
  return (
    <FormSheet form={useNameForm()} title="Editor" visible onClose={jest.fn()}>
      {nameField}
    </FormSheet>
  );
}

describe.each([
  ['a screen', ScreenEditor, () => screen],
  // A Modal is a window of its own, which the screen's keyboard avoidance does not reach.
  ['a sheet', SheetEditor, () => within(screen.UNSAFE_getByType(Modal))],
])('in %s', (_name, Editor, getWindow) => {
  beforeEach(() => renderScreen(Editor));

  test('the field and Save are in the view that the keyboard shrinks', () => {
    const avoidingView = within(getWindow().UNSAFE_getByProps({ behavior: 'padding' }));
    expect(avoidingView.getByLabelText('Name')).toBeOnTheScreen();
    expect(avoidingView.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('the focused field scrolls into the viewport that the keyboard leaves', () => {
    const field = { top: 500, height: 80 };
    const viewportHeight = 300;
    View.prototype.measureLayout.mockImplementation((_parent, onSuccess) =>
      onSuccess(0, field.top, 390, field.height),
    );
    const scrollView = getWindow().UNSAFE_getByType(ScrollView);
    const resizeViewport = (height) =>
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });

    resizeViewport(700);
    fireEvent(screen.getByLabelText('Name'), 'focus');
    resizeViewport(viewportHeight);

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
      y: field.top + field.height + GAP - viewportHeight,
      animated: false,
    });
  });
});

test('dragging a list closes the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderUi(<List items={['Ana']} getKey={String} renderItem={(name) => <Text>{name}</Text>} />);
  fireEvent(screen.getByText('Ana'), 'scrollBeginDrag');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 'bottom'],
  [true, 'top'],
])('with keyboard visibility %s, a toast is at the %s', (isVisible, expectedEdge) => {
  useKeyboardState.mockImplementation((select) => select({ isVisible }));
  renderUi(<Text>Screen</Text>);
  act(() => showToast({ message: 'Saved' }));
  const { style } = screen.getByTestId('toastAnimatedContainer').props;
  expect(StyleSheet.flatten(style)).toHaveProperty(expectedEdge, 0);
});
