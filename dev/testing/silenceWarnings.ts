/** Silences the warnings that the app logs for injected faults, until the current Jest test ends. */
export function silenceWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation();
}
