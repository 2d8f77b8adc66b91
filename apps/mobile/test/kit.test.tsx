import '@attendance/client';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  BottomSheet,
  Button,
  DateInput,
  PagedList,
  confirm,
} from '../src/components';
import { on } from './support/platform';

const queries = new QueryClient();
const wrapper = ({ children }) => (
  <QueryClientProvider client={queries}>{children}</QueryClientProvider>
);
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());

test('the second tap of a double tap does not decide on the row that moved up', () => {
  const accept = jest.fn();
  const queue = (...ids: string[]) => (
    <PagedList
      query={{ data: {}, error: null, items: ids.map(id => ({ id })) }}
      renderItem={({ id }) => (
        <Button label={id} decides={id} onPress={() => accept(id)} />
      )}
    />
  );
  const tapFirst = () =>
    fireEvent.press(screen.getAllByRole('button')[0], {
      nativeEvent: { locationX: 1, locationY: 1 },
    });
  render(queue('Sari', 'Budi'), { wrapper });
  wait(1000);
  tapFirst();
  screen.rerender(queue('Budi'));
  wait(250);
  tapFirst();
  expect(accept.mock.calls).toEqual([['Sari']]);
  wait(250);
  tapFirst();
  expect(accept.mock.calls).toEqual([['Sari'], ['Budi']]);
});

on('ios', () => {
  test("a sheet's question and its date wheels open no modal over the sheet's own", () => {
    render(
      <BottomSheet title="Education">
        <DateInput label="From" value={null} />
      </BottomSheet>,
      { wrapper },
    );
    fireEvent.press(screen.getByRole('button', { name: 'From' }));
    act(() => void confirm({ title: 'Delete it?', confirmLabel: 'Delete' }));
    expect(screen.UNSAFE_getByType('DateTimePicker')).toBeTruthy();
    expect(screen.getByText('Delete it?')).toBeTruthy();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });
});
