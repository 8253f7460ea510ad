import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../app/src/components/TextField';
import { describePlatform } from './support/platform';

describePlatform('android', () => {
  test('autoFocus waits until a dialog can show the keyboard', () => {
    jest.useFakeTimers();
    const inputRef = createRef<TextInput>();
    render(<TextField ref={inputRef} label="Weight" autoFocus />);
    expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', false);
    jest.runOnlyPendingTimers();
    expect(inputRef.current!.focus).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  test('a number pad requests a Done button', () => {
    render(<TextField label="Weight" inputMode="decimal" />);
    expect(screen.getByLabelText('Weight')).toHaveProp('returnKeyType', 'done');
  });
});
