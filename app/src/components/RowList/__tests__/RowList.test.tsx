import { render, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import RowList from '..';

test('on a phone, the list draws its header and rows and can be pulled to refresh', () => {
  jest.useFakeTimers();
  const onRefresh = jest.fn();
  render(
    <RowList
      header={<Text>12-A</Text>}
      items={['Deniz', 'Ece']}
      keyOf={name => name}
      renderRow={name => <Text>{name}</Text>}
      refresh={{ refreshing: false, onRefresh }}
    />,
  );
  expect(screen.root).toHaveTextContent('12-ADenizEce');
  expect(screen.UNSAFE_getByType(RefreshControl).props.onRefresh).toBe(
    onRefresh,
  );
});
