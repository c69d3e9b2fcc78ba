import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

// Changes take turns, or a quick second raise would note the raised level as the one to go back to.
let lastChange = Promise.resolve();

function inTurn(change: () => Promise<void>): void {
  lastChange = lastChange.then(change).catch(() => undefined);
}

/** Turns the screen up for a scanner. Returns the way back, which iOS does not take by itself. */
export function raiseBrightness(): () => void {
  let before: number | undefined;
  inTurn(async () => {
    // Android has its own way back, and there the reading can throw.
    if (Platform.OS !== 'android') before = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      // Setting a level would leave Android's window deaf to the system's own setting.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (before !== undefined) await Brightness.setBrightnessAsync(before);
    });
}
