import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl, ScrollView } from 'react-native';

import { renderUi } from '@dev/testing/renderUi';

import {
  Avatar,
  Button,
  Chips,
  ErrorState,
  List,
  PeriodStepper,
  ProgressBar,
  SearchField,
  TabBar,
  Text,
  TopTabs,
  UiProvider,
  useThemeColors,
} from '.';

const options = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
];

describe('Button', () => {
  it('calls onPress without the press event', () => {
    const onPress = jest.fn();
    renderUi(<Button label="Save" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });
    expect(onPress.mock.calls).toEqual([[]]);
  });

  it.each(['loading', 'disabled'])('is disabled while %s', (propName) => {
    renderUi(<Button label="Save" onPress={jest.fn()} {...{ [propName]: true }} />);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

it.each([
  ['Ana Maria Ribeiro', 'AR'],
  ['  élena ', 'É'],
])('Avatar abbreviates "%s" as %s', (name, expectedInitials) => {
  renderUi(<Avatar name={name} />);
  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([
  [106, 100],
  [-5, 0],
  [NaN, 0],
])('ProgressBar clamps %d to %d', (percent, expectedValue) => {
  renderUi(<ProgressBar label="Budget" percent={percent} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedValue });
});

it('Chips reports the value of a pressed chip', () => {
  const onChange = jest.fn();
  renderUi(<Chips options={options} value="open" onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name: 'Done', checked: false }));
  expect(onChange).toHaveBeenCalledWith('done');
});

it('TopTabs reports the value of a pressed tab', () => {
  const onChange = jest.fn();
  renderUi(<TopTabs tabs={options} value="open" onChange={onChange} />);
  fireEvent.press(screen.getByRole('tab', { name: 'Done', selected: false }));
  expect(onChange).toHaveBeenCalledWith('done');
});

it('TabBar navigates to a pressed tab', async () => {
  const Tabs = createBottomTabNavigator();
  renderUi(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Time">{() => null}</Tabs.Screen>
        <Tabs.Screen name="Tasks">{() => <Text>Task list</Text>}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Tasks' }));
  expect(await screen.findByText('Task list')).toBeOnTheScreen();
});

it('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  renderUi(<SearchField value="ana" onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

it('PeriodStepper names its arrows after the unit', () => {
  const onNext = jest.fn();
  renderUi(
    <PeriodStepper unit="week" title="4 – 10 January" onPrevious={jest.fn()} onNext={onNext} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));
  expect(onNext).toHaveBeenCalledTimes(1);
});

it('Chips centres the selected chip', () => {
  renderUi(
    <Chips options={[{ value: 'paid', label: 'Paid' }]} value="paid" onChange={jest.fn()} />,
  );
  fireEvent(screen.getByRole('radio'), 'layout', {
    nativeEvent: { layout: { x: 900, width: 80 } },
  });
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenLastCalledWith({
    x: 940 - Dimensions.get('window').width / 2,
    animated: false,
  });
});

it('ErrorState offers Retry', () => {
  const onRetry = jest.fn();
  renderUi(<ErrorState kind="offline" onRetry={onRetry} />);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

it('UiProvider applies the chosen appearance', () => {
  function PageColor() {
    return <Text>{useThemeColors().page}</Text>;
  }
  render(
    <UiProvider appearance="dark">
      <PageColor />
    </UiProvider>,
  );
  expect(screen.getByText('#000000')).toBeOnTheScreen();
});

describe('List', () => {
  const listProps = {
    items: ['Ana'],
    getKey: String,
    renderItem: (name: string) => <Text>{name}</Text>,
  };

  it('keeps its header beside the empty state', () => {
    renderUi(
      <List
        {...listProps}
        items={[]}
        header={<Text>Filters</Text>}
        empty={<Text>No tasks</Text>}
      />,
    );
    expect(screen.getByText('Filters')).toBeOnTheScreen();
    expect(screen.getByText('No tasks')).toBeOnTheScreen();
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isLoadingMore %s requests %d pages at its end', (isLoadingMore, expectedCount) => {
    const onLoadMore = jest.fn();
    renderUi(<List {...listProps} onLoadMore={onLoadMore} isLoadingMore={isLoadingMore} />);
    onLoadMore.mockClear();
    fireEvent(screen.getByText('Ana'), 'endReached');
    expect(onLoadMore).toHaveBeenCalledTimes(expectedCount);
  });

  it('spins until onRefresh settles', async () => {
    let finishRefresh = () => {};
    renderUi(
      <List
        {...listProps}
        onRefresh={() => new Promise<void>((resolve) => (finishRefresh = resolve))}
      />,
    );
    const getControlProps = () => screen.UNSAFE_getByType(RefreshControl).props;
    act(() => getControlProps().onRefresh());
    expect(getControlProps().refreshing).toBe(true);
    await act(async () => finishRefresh());
    expect(getControlProps().refreshing).toBe(false);
  });
});
