import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { stubListLayout } from '../../dev/testing/stubListLayout';
import { RecyclingList } from './RecyclingList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

function getLayoutHandler(text: string) {
  let view = screen.getByText(text);
  while (!view.props.onLayout) view = view.parent;
  return view.props.onLayout;
}

test('ignores the late layout of a row that has left the data', () => {
  stubListLayout();
  const ref = createRef();
  const createList = (data: string[]) => (
    <RecyclingList ref={ref} data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  render(createList(['Common', 'Hip', 'Jack']));
  const reportLayout = getLayoutHandler('Jack');
  screen.rerender(createList(['Common']));

  expect(() => reportLayout(LAYOUT_EVENT)).not.toThrow();
});
