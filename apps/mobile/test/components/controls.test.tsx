/** The kit's controls, rendered as a phone renders them. */
import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';

import { Button, StatusPicker, TextField } from '../../src/components';

test('a button can be pressed by its label', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([{ busy: true }, { disabled: true }])(
  'a button ignores presses when %j',
  async state => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...state} />);

    await userEvent.press(screen.getByRole('button', { disabled: true }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

test('a field is found by its label and announces its error', () => {
  render(<TextField label="Title" defaultValue="猫" error="Too short" />);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('猫');
  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
});

test('the status picker marks the current status and reports a new one', async () => {
  const onChange = jest.fn();
  render(<StatusPicker status="learning" onChange={onChange} />);
  expect(screen.getByRole('radio', { name: 'Learning' })).toBeChecked();

  await userEvent.press(screen.getByRole('radio', { name: 'Known' }));

  expect(onChange).toHaveBeenCalledWith('known');
});
