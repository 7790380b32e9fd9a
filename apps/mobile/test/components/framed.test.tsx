/** When a framed view is drawn again. */
import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { framed } from '../../src/react/framed';

test('new children show without it, and any other new prop draws it', () => {
  const Host = jest.fn(props => <Text testID="host" {...props} />);
  const Framed = framed(Host);
  render(<Framed numberOfLines={1}>猫</Framed>);

  screen.rerender(<Framed numberOfLines={1}>犬</Framed>);
  expect(screen.getByTestId('host')).toHaveTextContent('犬');
  expect(Host).toHaveBeenCalledTimes(1);

  screen.rerender(<Framed numberOfLines={2}>犬</Framed>);
  expect(screen.getByTestId('host')).toHaveProp('numberOfLines', 2);
});

test('one inside another keeps its own children', () => {
  const Framed = framed(Text);
  render(
    <Framed testID="outer">
      猫<Framed>ねこ</Framed>
      <Framed />
    </Framed>,
  );
  expect(screen.getByTestId('outer')).toHaveTextContent('猫ねこ');
});
