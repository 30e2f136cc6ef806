import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { FormScreen, Text, TextField } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { usePagedList } from '@/hooks/usePagedList';
import { api } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';
import {
  createDevice,
  createServer,
  page,
  pressButton,
  problem,
  renderScreen,
  throwTimeout,
} from '@dev/testing';

import { QueryList, QueryView } from '.';
import { ErrorBoundary } from './ErrorBoundary';

function Detail() {
  const query = useQuery({ queryKey: ['projects'], queryFn: () => api.get('/projects') });
  return <QueryView query={query}>{({ items }) => <Text>{items[0]}</Text>}</QueryView>;
}

function Rows() {
  return (
    <QueryList
      testID="rows"
      list={usePagedList('/projects')}
      getKey={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      empty={<Text>No rows</Text>}
    />
  );
}

function serveProjects(handler = () => page(['Harbour'])) {
  return createServer().on('get', '/projects', handler);
}

describe.each([
  ['QueryView', Detail],
  ['QueryList', Rows],
])('%s', (_name, Component) => {
  test('Retry loads the data after a timeout', async () => {
    const { server } = await renderScreen(Component, { server: serveProjects(throwTimeout) });
    server.on('get', '/projects', () => page(['Harbour']));
    await pressButton('Retry');
    expect(await screen.findByText('Harbour')).toBeOnTheScreen();
  });

  test('the offline state gives way to the data on reconnect', async () => {
    const device = createDevice({ isOnline: false });
    await renderScreen(Component, { server: serveProjects(), device });
    await screen.findByText('You are offline');
    await act(async () => device.setOnline(true));
    expect(await screen.findByText('Harbour')).toBeOnTheScreen();
  });

  test('a failed refetch keeps the data and says that it is stale', async () => {
    const { server } = await renderScreen(Component, { server: serveProjects() });
    await screen.findByText('Harbour');
    server.on('get', '/projects', throwTimeout);
    await act(() => invalidateResources('projects'));
    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.getByText('Harbour')).toBeOnTheScreen();
  });

  test('a 403 replaces cached data with Not allowed', async () => {
    const { server } = await renderScreen(Component, { server: serveProjects() });
    await screen.findByText('Harbour');
    server.on('get', '/projects', () => problem(403, 'forbidden'));
    await act(() => invalidateResources('projects'));
    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
    expect(screen.queryByText('Harbour')).toBeNull();
  });
});

test('QueryList appends the next page at its end', async () => {
  const server = serveProjects(({ query }) =>
    query.cursor ? page(['Line 3']) : page(['Harbour'], 'next'),
  );
  await renderScreen(Rows, { server });
  await screen.findByText('Harbour');
  await act(async () => fireEvent(screen.getByTestId('rows'), 'endReached'));
  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('Harbour')).toBeOnTheScreen();
});

test('QueryList shows its empty state', async () => {
  await renderScreen(Rows, { server: serveProjects(() => page([])) });
  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

describe('useApiForm', () => {
  function Editor() {
    const form = useApiForm({
      initialValues: { name: 'Northfield' },
      onSubmit: (body) => api.post('/firms', { body }),
    });
    return (
      <FormScreen form={form} title="Firm">
        <TextField name="name" label="Name" />
      </FormScreen>
    );
  }

  async function saveWithError(field) {
    const server = createServer().on('post', '/firms', () =>
      problem(422, 'validation_failed', { errors: [{ field, code: 'too_long' }] }),
    );
    await renderScreen(Editor, { server });
    await pressButton('Save');
  }

  test('a field error is shown at its field', async () => {
    await saveWithError('name');
    expect(await screen.findByHintText('This is too long.')).toHaveDisplayValue('Northfield');
  });

  test('an error of a field that the form lacks is shown as a toast', async () => {
    await saveWithError('currency');
    expect(await screen.findByText(/Some values aren't valid/)).toBeOnTheScreen();
  });
});

test('a render error shows the recovery screen, whose button renders the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderScreen(() => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  ));
  shouldThrow = false;
  await pressButton('Reload the app');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
