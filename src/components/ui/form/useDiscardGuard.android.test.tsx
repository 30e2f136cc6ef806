import { screen } from '@testing-library/react-native';
import { useFormik } from 'formik';

import { createDeferred, pressButton, PREVIOUS_SCREEN_TEXT, renderScreen } from '@dev/testing';
import { pressBackButton } from '@dev/testing/nativeEvents';

import { FormScreen } from './FormScreen';

function Editor() {
  const form = useFormik({ initialValues: {}, onSubmit: () => createDeferred().promise });
  return <FormScreen form={form} title="Editor" />;
}

beforeEach(() => renderScreen(Editor));

test('the back button leaves an unchanged form', async () => {
  await pressBackButton();
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('the back button does not leave a form that is saving', async () => {
  await pressButton('Save');
  await pressBackButton();
  expect(screen.getByRole('heading', { name: 'Editor' })).toBeOnTheScreen();
});
