import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import List from '../../src/components/List';

function buildList(names) {
  return <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event for a row that was just filtered out is ignored', async () => {
  render(buildList(['Tea', 'Coffee']));
  const handleLayout = findLayoutHandler(await screen.findByText('Coffee'));

  screen.rerender(buildList(['Tea']));

  expect(() =>
    handleLayout({ nativeEvent: { layout: { width: 400, height: 100 } } }),
  ).not.toThrow();
});
