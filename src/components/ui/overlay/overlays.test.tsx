import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderUi } from '@dev/testing/renderUi';

import { ActionSheet, Button, Sheet, showToast, Text, useConfirm } from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getModals = () => screen.UNSAFE_queryAllByType(Modal);
const getModalTitles = () => getModals().map((modal) => modal.props['aria-label']);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  return (
    <Button
      label="Delete"
      onPress={() => confirm({ title: 'Delete entry?', confirmLabel: 'Yes' }).then(onAnswer)}
    />
  );
}

function EntrySheet({ visible = true, onClose = () => {}, children = null }) {
  return (
    <Sheet title="Entry" visible={visible} onClose={onClose}>
      {children}
    </Sheet>
  );
}

describe('useConfirm', () => {
  it.each([
    ['Yes', true],
    ['Cancel', false],
  ])('resolves %s as %s', async (label, expectedAnswer) => {
    const onAnswer = jest.fn();
    renderUi(<DeleteButton onAnswer={onAnswer} />);
    pressButton('Delete');
    pressButton(label);
    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer));
  });

  it('resolves only after its modal is gone', async () => {
    const recordModals = jest.fn();
    renderUi(<DeleteButton onAnswer={() => recordModals(getModalTitles())} />);
    pressButton('Delete');
    pressButton('Yes');
    await waitFor(() => expect(recordModals).toHaveBeenCalledWith([]));
  });

  it('confirms a double tap once', async () => {
    const onAnswer = jest.fn();
    renderUi(<DeleteButton onAnswer={onAnswer} />);
    pressButton('Delete');
    pressButton('Delete');
    pressButton('Yes');
    await waitFor(() => expect(onAnswer.mock.calls).toEqual([[false], [true]]));
  });

  it('presents from inside the open sheet, as iOS requires', () => {
    renderUi(
      <>
        <DeleteButton onAnswer={jest.fn()} />
        <EntrySheet />
      </>,
    );
    pressButton('Delete');
    expect(within(getModals()[0]).getByText('Delete entry?')).toBeOnTheScreen();
  });
});

describe('Sheet', () => {
  it("requests closing on Android's back button", () => {
    const onClose = jest.fn();
    renderUi(<EntrySheet onClose={onClose} />);
    fireEvent(getModals()[0], 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    [30, 0],
    [120, 1],
  ])('after a drag of %d points requests closing %d times', (translationY, expectedCount) => {
    const onClose = jest.fn();
    renderUi(<EntrySheet onClose={onClose} />);
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY }]);
    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });

  it("ignores Android's back button during its exit", () => {
    const onClose = jest.fn();
    renderUi(<EntrySheet onClose={onClose} />);
    screen.rerender(<EntrySheet visible={false} onClose={onClose} />);
    getModals()[0].props.onRequestClose();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('stays open after a drag that the system cancels', () => {
    const onClose = jest.fn();
    renderUi(<EntrySheet onClose={onClose} />);
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 120 },
      { state: State.CANCELLED, translationY: 120 },
    ]);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('has a gesture root inside its modal, as Android requires', () => {
    renderUi(<EntrySheet />);
    const gestureRoot = within(getModals()[0]).UNSAFE_getByType(GestureHandlerRootView);
    expect(within(gestureRoot).UNSAFE_queryAllByType(GestureDetector)).toHaveLength(1);
  });

  it('waits for a sibling to close before it opens', async () => {
    const createSheets = (isFirstVisible: boolean) => (
      <>
        <EntrySheet visible={isFirstVisible} />
        <Sheet title="Second" visible onClose={jest.fn()}>
          {null}
        </Sheet>
      </>
    );
    renderUi(createSheets(true));
    screen.rerender(createSheets(false));
    expect(getModalTitles()).toEqual(['Entry']);
    await waitFor(() => expect(getModalTitles()).toEqual(['Second']));
  });

  it('dismisses a nested sheet before its parent', async () => {
    const nestedSheet = (
      <Sheet title="Nested" visible onClose={jest.fn()}>
        {null}
      </Sheet>
    );
    renderUi(<EntrySheet>{nestedSheet}</EntrySheet>);
    expect(getModalTitles()).toEqual(['Entry', 'Nested']);
    screen.rerender(<EntrySheet visible={false}>{nestedSheet}</EntrySheet>);
    await waitFor(() => expect(getModalTitles()).toEqual(['Entry']));
    await waitFor(() => expect(getModalTitles()).toEqual([]));
  });

  it('frees its position when it unmounts while open', async () => {
    renderUi(<EntrySheet />);
    screen.rerender(
      <Sheet title="Second" visible onClose={jest.fn()}>
        <Text>Body</Text>
      </Sheet>,
    );
    expect(await screen.findByText('Body')).toBeOnTheScreen();
  });
});

it('ActionSheet runs the chosen action after its modal is gone', async () => {
  const onPress = jest.fn();
  function Menu() {
    const [visible, setVisible] = useState(true);
    return (
      <ActionSheet
        title="Attach"
        visible={visible}
        onClose={() => setVisible(false)}
        actions={[{ label: 'Photo', onPress }]}
      />
    );
  }
  renderUi(<Menu />);
  pressButton('Photo');
  expect(onPress).not.toHaveBeenCalled();
  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  expect(getModalTitles()).toEqual([]);
});

describe('showToast', () => {
  it('shows inside an open sheet', () => {
    renderUi(<EntrySheet />);
    act(() => showToast({ message: 'Not allowed', tone: 'danger' }));
    expect(within(getModals()[0]).getByText('Not allowed')).toBeOnTheScreen();
  });

  it('outlives the sheet that it appeared in', async () => {
    renderUi(<EntrySheet />);
    act(() => showToast({ message: 'Saved' }));
    screen.rerender(<EntrySheet visible={false} />);
    await waitFor(() => expect(getModalTitles()).toEqual([]));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('hides after its visibility time', () => {
    renderUi(<Text>Screen</Text>);
    act(() => showToast({ message: 'Saved' }));
    act(() => jest.advanceTimersByTime(4000));
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('hides on a tap', () => {
    renderUi(<Text>Screen</Text>);
    act(() => showToast({ message: 'Saved' }));
    fireEvent.press(screen.getByText('Saved'));
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('runs its action and hides', () => {
    const onPress = jest.fn();
    renderUi(<Text>Screen</Text>);
    act(() => showToast({ message: 'Entry deleted', action: { label: 'Undo', onPress } }));
    pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Entry deleted')).toBeNull();
  });
});
