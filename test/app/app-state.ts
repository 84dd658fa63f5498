import { AppState } from 'react-native';

const listeners = new Set();

jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** `state` is 'active', 'inactive' or 'background'. */
export function setAppState(state) {
  for (const listener of [...listeners]) listener(state);
}
