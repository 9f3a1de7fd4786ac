import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../../adapters/native/NativeDateTimePicker';

const mockShowPicker = jest.fn();
const mockDismissDialog = jest.fn();

// The iOS component and Android's `open` take the same properties.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => mockShowPicker(props),
  DateTimePickerAndroid: {
    open: (props) => mockShowPicker(props),
    dismiss: (mode) => mockDismissDialog(mode),
  },
}));

const VALUE = new Date(2027, 2, 26, 9, 0);
const SELECTION = new Date(2027, 2, 28, 9, 0);

function renderPicker() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  const createPicker = () => (
    <NativeDateTimePicker
      mode="date"
      value={VALUE}
      language="es"
      colorScheme="dark"
      onChange={(value) => callbacks.onChange(value)}
      onClose={() => callbacks.onClose()}
    />
  );
  const view = render(createPicker());
  return {
    ...callbacks,
    pickerProps: mockShowPicker.mock.lastCall[0],
    rerender: () => view.rerender(createPicker()),
    unmount: view.unmount,
  };
}

it('starts at the given value and reports the selection', () => {
  const { pickerProps, onChange } = renderPicker();

  act(() => pickerProps.onValueChange({}, SELECTION));

  expect(pickerProps).toMatchObject({ mode: 'date', value: VALUE });
  expect(onChange).toHaveBeenCalledWith(SELECTION);
});

if (Platform.OS === 'ios') {
  it("follows the app's language and appearance", () => {
    expect(renderPicker().pickerProps).toMatchObject({ locale: 'es', themeVariant: 'dark' });
  });
} else {
  it('closes after a selection', () => {
    const { pickerProps, onClose } = renderPicker();

    act(() => pickerProps.onValueChange({}, SELECTION));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change when it is dismissed', () => {
    const { pickerProps, onChange, onClose } = renderPicker();

    act(() => pickerProps.onDismiss());

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('does not reopen the dialog when its parent renders again', () => {
    renderPicker().rerender();

    expect(mockShowPicker).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    renderPicker().unmount();

    expect(mockDismissDialog).toHaveBeenCalledWith('date');
  });
}
