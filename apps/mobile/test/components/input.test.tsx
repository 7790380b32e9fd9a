/** What the input hands to the phone as its text. iOS shows it again whenever it or the lettering changes. */
import { expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { Input, type InputHandle } from '../../src/components';

const ref = createRef<InputHandle>();
const field = () => screen.getByLabelText('Title');

function title(defaultValue: string, className: string) {
  return <Input ref={ref} label="Title" {...{ defaultValue, className }} />;
}

test('nothing is written into a field while it is typed in', () => {
  render(title('猫', 'border-danger'));
  fireEvent.changeText(field(), '猫の');
  screen.rerender(title('猫の', 'border-line'));
  expect(field()).toHaveProp('defaultValue', '猫');
});

test('new lettering keeps what was typed, and brings back nothing that was cleared', () => {
  render(title('猫', 'bg-page'));
  fireEvent.changeText(field(), '猫の本');
  screen.rerender(title('猫', 'bg-fill'));
  expect(field()).toHaveProp('defaultValue', '猫の本');

  act(() => ref.current.clear());
  screen.rerender(title('猫', 'bg-page'));
  expect(field()).toHaveProp('defaultValue', '');
});
