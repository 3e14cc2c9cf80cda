import type { Command } from './processes';

export function createExpoCommand(args: string[]): Command {
  return {
    file: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  };
}
