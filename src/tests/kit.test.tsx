import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppText, DateField, DurationField, QueryView, SearchField } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { translator } from '@/i18n';
import { CallError } from '@/types/callError';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => require('react').createElement('Wheels', { testID: 'wheels', ...props }),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => translator.changeLanguage('en'));

const queryWith = <Fields extends object>(fields: Fields) => ({
  data: undefined,
  error: null,
  dataUpdatedAt: Date.parse('2020-05-01T09:12+09:00'),
  isFetching: false,
  refetch: jest.fn(),
  ...fields,
});

describe('QueryView', () => {
  const show = (query: ReturnType<typeof queryWith>) =>
    render(
      <QueryView<string[]> query={query} empty={<AppText>Nothing</AppText>}>
        {(names) => <AppText>{names.join()}</AppText>}
      </QueryView>,
    );

  it('offers Retry after a time-out', () => {
    const query = queryWith({ error: new CallError('timeout') });
    show(query);
    expect(screen.getByText('This is taking too long')).toBeTruthy();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data over an error, and says how old it is', () => {
    show(queryWith({ data: ['Toyama'], error: new CallError('offline') }));
    expect(screen.getByText('Toyama')).toBeTruthy();
    expect(screen.getByText(/^Last updated .*2020/)).toBeTruthy();
  });

  it('shows the empty state for an empty list', () => {
    show(queryWith({ data: [] }));
    expect(screen.getByText('Nothing')).toBeTruthy();
    expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
  });
});

it('groups a paged list, shows a repeated item once and retries a failed page', async () => {
  const items = ['a1', 'a2', 'a2', 'b1'].map((id) => ({ id }));
  const query = queryWith({
    data: items,
    error: new CallError('offline'),
    hasNextPage: true,
    isFetchNextPageError: true,
    fetchNextPage: jest.fn(),
  });
  render(
    <PagedList
      query={query}
      items={items}
      groupOf={({ id }) => id.charAt(0)}
      renderItem={({ id }) => <AppText>{id}</AppText>}
      empty={null}
    />,
  );
  await screen.findByText('b1');
  expect(screen.getAllByText(/^[ab]\d?$/).map(({ props }) => props.children)).toEqual([
    'a',
    'a1',
    'a2',
    'b',
    'b1',
  ]);
  expect(query.fetchNextPage).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('never writes typed text back into the search field, but takes a new keyword', () => {
  const field = (text: string) => <SearchField label="Keyword" text={text} onChangeText={jest.fn()} />;
  render(field(''));
  fireEvent.changeText(screen.getByLabelText('Keyword'), 'とやま');
  screen.rerender(field('とやま'));
  expect(screen.getByLabelText('Keyword').props.defaultValue).toBe('');
  screen.rerender(field('金沢'));
  expect(screen.getByLabelText('Keyword').props.defaultValue).toBe('金沢');
});

it('reads a time from two fields, and says why it cannot', () => {
  const onChange = jest.fn();
  render(<DurationField label="Finish" units="h:mm" defaultValue={240} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Finish (min)'), '３０');
  expect(onChange).toHaveBeenLastCalledWith(270);
  fireEvent.changeText(screen.getByLabelText('Finish (min)'), '75');
  expect(onChange).toHaveBeenLastCalledWith(null);
  expect(screen.getByRole('alert')).toHaveTextContent(/0–59/);
});

it("takes the day that the picker shows, whatever the device's zone", () => {
  const onChange = jest.fn();
  render(<DateField label="From" value="2026-03-08" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.getByTestId('wheels').props;
  expect(picker.value.getDate()).toBe(8);
  act(() => picker.onValueChange({}, new Date(2026, 10, 1, 23, 30)));
  expect(onChange).toHaveBeenCalledWith('2026-11-01');
});
