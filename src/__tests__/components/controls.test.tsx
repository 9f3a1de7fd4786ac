import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { emitAppState } from '../../../test/appState';
import { Button } from '../../components/Button';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import '../../i18n';

it('keeps the weight of the enclosing text in a nested italic', () => {
  render(
    <Text weight="bold">
      Bold <Text isItalic>and italic</Text>
    </Text>,
  );

  expect(screen.getByText('and italic')).toHaveStyle({ fontStyle: 'italic', fontWeight: '700' });
});

it('counts a family emoji as one character in a text field', () => {
  render(<TextField label="Name" value="👨‍👩‍👧 ok" maxCharacterCount={60} />);

  expect(screen.getByText('4/60')).toBeOnTheScreen();
});

it("replaces a field's hint with its error", () => {
  render(<TextField label="Name" value="" hint="A subject" error="Required" />);

  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(screen.queryByText('A subject')).toBeNull();
});

it('ignores presses on a loading button', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('steps a slider without a floating-point error', () => {
  const onChange = jest.fn();
  const range = { min: 0.8, max: 2, step: 0.1 };
  render(<Slider label="Size" value={1.1} valueText="110%" onChange={onChange} {...range} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase: Size' }));

  expect(onChange).toHaveBeenCalledWith(1.2);
});

it('disables a stepper at its limit', () => {
  render(<Stepper label="Rows" value={30} min={1} max={30} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase: Rows' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decrease: Rows' })).toBeEnabled();
});

it('reports the background and the return from it, and ignores the inactive state', async () => {
  const events: string[] = [];
  renderHook(() =>
    useAppStateChange({
      onBackground: () => events.push('background'),
      onForeground: () => events.push('foreground'),
    }),
  );

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const) {
    await emitAppState(state);
  }

  expect(events).toEqual(['background', 'foreground']);
});
