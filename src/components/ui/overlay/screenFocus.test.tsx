import { useNavigation } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { Modal } from 'react-native';
import { create } from 'zustand';

import { fillField, pressButton, renderScreen } from '@dev/testing';

import { Button, FormSheet, Sheet, TextField } from '..';

const useSheetStore = create(() => ({ isVisible: true }));
const onReset = jest.fn();

function listModalTitles() {
  return screen.UNSAFE_queryAllByType(Modal).map((modal) => modal.props['aria-label']);
}

function EditorScreen() {
  const navigation = useNavigation();
  const { isVisible } = useSheetStore();
  const form = useFormik({ initialValues: { note: '' }, onSubmit: jest.fn(), onReset });
  return (
    <FormSheet form={form} title="Entry" visible={isVisible} onClose={jest.fn()}>
      <TextField name="note" label="Note" />
      <Button label="Follow link" onPress={() => navigation.navigate('Linked')} />
    </FormSheet>
  );
}

function LinkedScreen({ navigation }) {
  return (
    <Sheet title="Linked" visible onClose={jest.fn()}>
      <Button label="Return" onPress={() => navigation.goBack()} />
    </Sheet>
  );
}

async function openLinkOverSheet() {
  useSheetStore.setState({ isVisible: true });
  await renderScreen(EditorScreen, { screens: { Linked: LinkedScreen } });
  await fillField('Note', 'Valve tests');
  await pressButton('Follow link');
  await screen.findByRole('button', { name: 'Return' });
}

test("a covered screen's sheet gives way to the new screen's", async () => {
  await openLinkOverSheet();
  expect(listModalTitles()).toEqual(['Linked']);
});

test('the sheet returns with its screen, and keeps the typed text', async () => {
  await openLinkOverSheet();
  await pressButton('Return');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Valve tests');
});

test('a sheet that is closed while its screen is covered resets its form', async () => {
  await openLinkOverSheet();
  await act(async () => useSheetStore.setState({ isVisible: false }));
  await waitFor(() => expect(onReset).toHaveBeenCalledTimes(1));
});
