import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';

import { AccountContext } from '@/hooks/useAccount';

import { flushPromises } from './time';

/** Renders `useHook` with the account of `phone`, and returns a ref to the hook's result. */
export async function renderAccountHook(phone, useHook) {
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => createElement(AccountContext, { value: phone.account }, children),
  });
  await act(flushPromises);
  return result;
}
