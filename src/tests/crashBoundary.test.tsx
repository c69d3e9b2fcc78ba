import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { startCrashReports } from '@/services/crashReports';
import { device } from './support/device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

function Broken(): never {
  throw new Error('broken screen');
}

test('a crash is reported, and offers a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  device.hasFirebase = true;
  startCrashReports();
  render(<Broken />, { wrapper: CrashBoundary });
  expect(device.crashReports).toEqual([{ message: 'broken screen', userId: '' }]);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
});
