import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { press } from './app';

export const openFilters = () => press(/^Filters/);

/** Presses a chip of the filter sheet. */
export async function choose(filter: string, option: string): Promise<void> {
  const groups = await screen.findAllByLabelText(filter);
  fireEvent.press(
    within(groups.find(({ props }) => props.role === 'group')!).getByRole('checkbox', { name: option }),
  );
}

export const expectCount = (count: string) => screen.findByRole('heading', { name: count });

/** The list recycles its rows, so their order is in their offsets and not in the tree. */
function offsetOf(node: ReturnType<typeof screen.getByText>): number {
  const { position, top } = StyleSheet.flatten(node.props.style) ?? {};
  return position === 'absolute' ? top : offsetOf(node.parent!);
}

/** Waits until these titles stand in the list in this order. */
export const expectListed = (...titles: string[]) =>
  waitFor(() => {
    const rows = screen
      .getAllByText(new RegExp(`^(${titles.join('|')})$`))
      .sort((a, b) => offsetOf(a) - offsetOf(b));
    expect(rows.map(({ props }) => props['aria-label'] ?? props.children)).toEqual(titles);
  });
