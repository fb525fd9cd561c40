import { render, screen } from '@testing-library/react-native';
import { RecyclingList, Text } from '../../src/components/common';

const SIZE = { nativeEvent: { layout: { width: 390, height: 72 } } };

const listOf = names => (
  <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
);

function layoutHandlerAround(element) {
  return element.props.onLayout ?? layoutHandlerAround(element.parent);
}

test('ignores the size of a row that a list no longer has', () => {
  render(listOf(['Ana', 'Bo']));
  const reportSize = layoutHandlerAround(screen.getByText('Bo'));

  screen.rerender(listOf(['Ana']));

  expect(() => reportSize(SIZE)).not.toThrow();
});
