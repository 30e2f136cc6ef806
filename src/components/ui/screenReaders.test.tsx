import { act, fireEvent, screen } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '@dev/testing';
import { listHostAncestors } from '@dev/testing/hostElements';
import { renderUi } from '@dev/testing/renderUi';

import { Banner, FormSheet, Sheet, showToast, Text, TextField } from '.';

const { announceForAccessibility } = AccessibilityInfo;

/** React Native moves the children of a collapsable view out of it, and out of its props' reach. */
function findUnflattenedAncestor(text, propName) {
  return listHostAncestors(screen.getByText(text)).find(
    ({ props }) => props[propName] && props.collapsable === false,
  );
}

test('a toast is announced', () => {
  renderUi(<Text>Screen</Text>);
  act(() => showToast({ message: 'Saved' }));
  expect(announceForAccessibility.mock.calls).toEqual([['Saved']]);
});

test('a refused submit announces the first error with its field', async () => {
  function Editor() {
    const form = useFormik({
      initialValues: { name: '', code: '' },
      validate: () => ({ name: 'Enter a name.', code: 'Enter a code.' }),
      onSubmit: jest.fn(),
    });
    return (
      <FormSheet form={form} title="Editor" visible onClose={jest.fn()}>
        <TextField name="name" label="Name" />
        <TextField name="code" label="Code" />
      </FormSheet>
    );
  }
  renderUi(<Editor />);
  await pressButton('Save');
  expect(announceForAccessibility.mock.calls).toEqual([['Name: Enter a name.']]);
});

test("the escape gesture on a sheet's content requests closing", () => {
  const onClose = jest.fn();
  renderUi(
    <Sheet title="Entry" visible onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  fireEvent(findUnflattenedAncestor('Content', 'onAccessibilityEscape'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a banner's message is in a live region", () => {
  renderUi(<Banner message="You are offline" />);
  expect(findUnflattenedAncestor('You are offline', 'aria-live')).toBeDefined();
});
