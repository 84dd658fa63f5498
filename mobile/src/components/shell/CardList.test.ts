import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { FlatList } from 'react-native';

import { CardList } from './CardList';

const ROWS = Array.from({ length: 20 }, (_, index) => ({ id: String(index) }));

const fetchNextPage = jest.fn();

function createList({ isFetching }) {
  const pagination = { hasNextPage: true, isFetching, isFetchNextPageError: false, fetchNextPage };
  return createElement(CardList, { data: ROWS, renderItem: () => null, pagination });
}

beforeEach(() => {
  fetchNextPage.mockClear();
  render(createList({ isFetching: true }));
});

function scrollToEnd() {
  act(() => screen.UNSAFE_getByType(FlatList).props.onEndReached());
}

test('reaching the end does not interrupt a refetch', () => {
  scrollToEnd();
  expect(fetchNextPage).not.toHaveBeenCalled();
});

test('the next page loads after a refetch during which the end was reached', () => {
  scrollToEnd();
  screen.rerender(createList({ isFetching: false }));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a refetch alone loads no next page', () => {
  screen.rerender(createList({ isFetching: false }));
  expect(fetchNextPage).not.toHaveBeenCalled();
});
