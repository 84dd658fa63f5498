import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';

import { AccountContext } from '@/hooks/useAccount';

import { flushPromises } from './time';

/** Renders `useHook` with the account of a phone, and returns a ref to the hook's result. */
export async function renderAccountHook({ account }, useHook) {
  function Providers({ children }) {
    const content = createElement(QueryClientProvider, { client: account.queryClient }, children);
    return createElement(AccountContext, { value: account }, content);
  }

  const { result } = renderHook(useHook, { wrapper: Providers });
  await act(flushPromises);
  return result;
}
