import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';

import { ServicesProvider, type Services } from '@/context/services';
import { renderUi } from '@dev/testing/renderUi';

import {
  Button,
  DateField,
  FormScreen,
  FormSheet,
  SelectField,
  showToast,
  SwitchField,
  TextField,
} from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const initialValues = { name: '', personId: '', roles: [], billable: false, startDate: '' };
const people = [
  { value: 'ana', label: 'Ana Ribeiro' },
  { value: 'tomas', label: 'Tomás Silva' },
];
const nameField = <TextField name="name" label="Name" />;
const onSubmit = jest.fn(async (_values) => {});

async function pressControl(name: string, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function SheetForm({ children, validationSchema = undefined }) {
  const [visible, setVisible] = useState(true);
  const form = useFormik({
    initialValues,
    validationSchema,
    onSubmit: (values) => onSubmit(values),
  });
  return (
    <>
      {!visible && <Button label="Reopen" onPress={() => setVisible(true)} />}
      <FormSheet form={form} title="Editor" visible={visible} onClose={() => setVisible(false)}>
        {children}
      </FormSheet>
    </>
  );
}

async function getSubmittedValues() {
  await pressControl('Save');
  return onSubmit.mock.calls[0][0];
}

describe('fields', () => {
  it('shows a validation error and does not submit', async () => {
    renderUi(
      <SheetForm validationSchema={object({ name: string().required('Enter a name.') })}>
        {nameField}
      </SheetForm>,
    );
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('reveals a password on request', async () => {
    renderUi(
      <SheetForm>
        <TextField name="name" label="Password" password />
      </SheetForm>,
    );
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressControl('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('submits a toggled switch', async () => {
    renderUi(
      <SheetForm>
        <SwitchField name="billable" label="Billable" />
      </SheetForm>,
    );
    await pressControl('Billable', 'switch');
    expect(await getSubmittedValues()).toMatchObject({ billable: true });
  });

  it('opens the date picker within its limits and submits the date', async () => {
    const DateTimePicker = ({ value, onConfirm }) => (
      <Button label="Confirm" onPress={() => onConfirm(value)} />
    );
    renderUi(
      <ServicesProvider services={{ DateTimePicker } as Services}>
        <SheetForm>
          <DateField name="startDate" label="Start" maximumDate="2020-03-31" />
        </SheetForm>
      </ServicesProvider>,
    );
    await pressControl('Start');
    await pressControl('Confirm');
    expect(screen.getByText('31 Mar 2020')).toBeOnTheScreen();
    expect(await getSubmittedValues()).toMatchObject({ startDate: '2020-03-31' });
  });
});

describe('SelectField', () => {
  it('submits the chosen value', async () => {
    renderUi(
      <SheetForm>
        <SelectField name="personId" label="Person" options={people} />
      </SheetForm>,
    );
    await pressControl('Person');
    await pressControl('Tomás Silva', 'radio');
    expect(await getSubmittedValues()).toMatchObject({ personId: 'tomas' });
  });

  it('toggles values when multiple', async () => {
    renderUi(
      <SheetForm>
        <SelectField name="roles" label="People" options={people} multiple />
      </SheetForm>,
    );
    await pressControl('People');
    for (const name of ['Ana Ribeiro', 'Tomás Silva', 'Ana Ribeiro'])
      await pressControl(name, 'checkbox');
    await pressControl('Done');
    expect(await getSubmittedValues()).toMatchObject({ roles: ['tomas'] });
  });

  it('searches without regard to case and diacritics', async () => {
    renderUi(
      <SheetForm>
        <SelectField name="personId" label="Person" options={people} searchable />
      </SheetForm>,
    );
    await pressControl('Person');
    await enterText('Search', 'TOMAS');
    expect(screen.getByRole('radio')).toHaveAccessibleName('Tomás Silva');
  });

  it('keeps the chosen label after a remote search resets', async () => {
    function RemoteSelect() {
      const [searchText, setSearchText] = useState('');
      return (
        <SelectField
          name="personId"
          label="Person"
          options={searchText ? people : []}
          onSearchChange={setSearchText}
        />
      );
    }
    renderUi(
      <SheetForm>
        <RemoteSelect />
      </SheetForm>,
    );
    await pressControl('Person');
    await enterText('Search', 'E-001');
    await pressControl('Ana Ribeiro', 'radio');
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.getByRole('button', { name: 'Person' })).toHaveTextContent('Ana Ribeiro');
  });
});

describe('FormSheet', () => {
  it('closes without a question while unchanged', async () => {
    renderUi(<SheetForm>{nameField}</SheetForm>);
    await pressControl('Cancel');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('keeps the input after "Keep editing"', async () => {
    renderUi(<SheetForm>{nameField}</SheetForm>);
    await enterText('Name', 'Ana');
    await pressControl('Cancel');
    await pressControl('Keep editing');
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  it('reopens empty after "Discard"', async () => {
    renderUi(<SheetForm>{nameField}</SheetForm>);
    await enterText('Name', 'Ana');
    await pressControl('Cancel');
    await pressControl('Discard');
    await pressControl('Reopen');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  it('disables both buttons while saving', async () => {
    onSubmit.mockReturnValueOnce(new Promise(() => {}));
    renderUi(<SheetForm>{nameField}</SheetForm>);
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});

describe('FormScreen', () => {
  const Stack = createNativeStackNavigator();
  const navigationRef = createNavigationContainerRef();
  const getRouteName = () => navigationRef.getCurrentRoute()?.name;

  function Editor() {
    const form = useFormik({
      initialValues,
      onSubmit: async () => {
        await new Promise((resolve) => setTimeout(resolve, 10));
        navigationRef.goBack();
      },
    });
    return (
      <FormScreen form={form} title="Editor">
        {nameField}
      </FormScreen>
    );
  }

  beforeEach(async () => {
    renderUi(
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor" component={Editor} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await enterText('Name', 'Ana');
  });

  it('asks before a system back action discards changes', () => {
    act(() => navigationRef.goBack());
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(getRouteName()).toBe('Editor');
  });

  it.each([
    ['success', 0],
    ['danger', 1],
  ])('on opening leaves, of one %s toast, %d', (tone, expectedCount) => {
    act(() => showToast({ message: 'Earlier result', tone }));
    act(() => navigationRef.dispatch(StackActions.push('Editor')));
    expect(screen.queryAllByText('Earlier result').length).toBe(expectedCount);
  });

  it('leaves after "Discard"', async () => {
    await pressControl('Back');
    await pressControl('Discard');
    await waitFor(() => expect(getRouteName()).toBe('Home'));
  });

  it('leaves without a question after saving', async () => {
    await pressControl('Save');
    await waitFor(() => expect(getRouteName()).toBe('Home'));
  });
});
