import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePager } from '../../adapters/native/NativePager';

const onPageChange = jest.fn();

const createPager = (pageIndex) => (
  <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
    <Text>First</Text>
    <Text>Second</Text>
  </NativePager>
);

const selectNativePage = (position) =>
  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position } });

it('exposes only the current page to a screen reader', () => {
  render(createPager(1));

  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

it('reports a swipe', () => {
  render(createPager(0));

  selectNativePage(1);

  expect(onPageChange).toHaveBeenCalledWith(1);
});

it('moves to a new pageIndex without reporting it as a swipe', () => {
  render(createPager(0));
  const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');

  screen.rerender(createPager(1));
  selectNativePage(1);

  expect(setPage).toHaveBeenCalledWith(1);
  expect(onPageChange).not.toHaveBeenCalled();
});
