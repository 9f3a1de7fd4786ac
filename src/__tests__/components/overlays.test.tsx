import { NavigationContainer, useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { Button } from '../../components/Button';
import { OverlayProvider } from '../../components/OverlayProvider';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { AccentProvider } from '../../context/AppThemeContext';
import { useOverlays, type Overlays } from '../../context/OverlayContext';
import { useShowError } from '../../hooks/useShowError';
import { AppError } from '../../types/errors';

const Stack = createNativeStackNavigator();
const DIALOG = { title: 'Delete?', actions: [{ id: 'purge', label: 'Purge' }] };

function renderScreen(content: ReactNode = <Text>Screen content</Text>) {
  const onRender = jest.fn<void, [Overlays & { showError: (error: unknown) => void }]>();

  function FirstScreen() {
    onRender({ ...useOverlays(), showError: useShowError() });
    return content;
  }

  render(
    <NavigationContainer>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Folder" component={FirstScreen} />
          <Stack.Screen name="Backup">{() => <Text>Second screen</Text>}</Stack.Screen>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>,
  );
  return onRender.mock.calls[0]![0];
}

function SheetContent() {
  const navigation = useNavigation();
  const [subject, setSubject] = useState('Maths');
  const options = ['Maths', 'Music'].map((name) => ({ value: name, label: name }));

  return (
    <>
      <Text color="primary">{`Route ${useRoute().name}`}</Text>
      <SelectField label="Subject" options={options} value={subject} onChange={setSubject} />
      <Button label="Navigate" onPress={() => navigation.navigate('Backup')} />
    </>
  );
}

function renderSheet(onClose = jest.fn()) {
  return renderScreen(
    <AccentProvider color="teal">
      <Text>Screen content</Text>
      <Sheet title="Editor" onClose={onClose}>
        <SheetContent />
      </Sheet>
    </AccentProvider>,
  );
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('Sheet', () => {
  it("has its screen's route and accent", () => {
    renderSheet();

    expect(screen.getByText('Route Folder')).toHaveStyle({ color: '#0F6E67' });
  });

  it('hides the screen below it from screen readers', () => {
    renderSheet();

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  it('is hidden while another screen is focused', async () => {
    renderSheet();

    fireEvent.press(screen.getByText('Navigate'));

    expect(await screen.findByText('Second screen')).toBeOnTheScreen();
    expect(screen.queryByText('Editor')).toBeNull();
  });

  it('returns from an option sheet with the chosen value', () => {
    renderSheet();
    fireEvent.press(screen.getByRole('button', { name: 'Subject: Maths' }));
    expect(screen.queryByText('Editor')).toBeNull();

    fireEvent.press(screen.getByRole('radio', { name: 'Music' }));

    expect(screen.getByRole('button', { name: 'Subject: Music' })).toBeOnTheScreen();
  });

  it("gives Android's back button to the top layer only", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderSheet(onClose);
    fireEvent.press(screen.getByRole('button', { name: 'Subject: Maths' }));

    act(() => expect(addListener.mock.lastCall?.[1]({} as never)).toBe(true));

    expect(screen.getByText('Editor')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('dialog', () => {
  it.each([
    ['Purge', 'purge'],
    ['Cancel', null],
  ])('resolves a press on %s as %s, above a sheet', async (label, expected) => {
    const { showDialog } = renderSheet();
    const onAnswer = jest.fn();
    act(() => void showDialog(DIALOG).then(onAnswer));

    await act(async () => fireEvent.press(screen.getByText(label)));

    expect(onAnswer).toHaveBeenCalledWith(expected);
    expect(screen.getByText('Editor')).toBeOnTheScreen();
  });

  it('waits for the previous dialog to be answered', () => {
    const { showDialog } = renderScreen();
    act(() => {
      void showDialog(DIALOG);
      void showDialog({ ...DIALOG, title: 'Second question' });
    });
    expect(screen.queryByText('Second question')).toBeNull();

    fireEvent.press(screen.getByText('Cancel'));

    expect(screen.getByText('Second question')).toBeOnTheScreen();
  });

  it('replaces the menu that opened it', () => {
    const { showDialog, showMenu } = renderScreen();
    const onPress = () => void showDialog(DIALOG);
    act(() => showMenu({ title: 'Menu', actions: [{ label: 'Remove', icon: 'trash', onPress }] }));

    fireEvent.press(screen.getByText('Remove'));

    expect(screen.getByText('Delete?')).toBeOnTheScreen();
    expect(screen.queryByText('Menu', { includeHiddenElements: true })).toBeNull();
  });
});

describe('snackbar', () => {
  it('is announced and offers its action for 5 seconds, above a sheet', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { showSnackbar } = renderSheet();
    act(() => showSnackbar({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));
    expect(announce).toHaveBeenCalledWith('Deleted. Undo');

    act(() => jest.advanceTimersByTime(4999));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('runs its action and closes', () => {
    const onPress = jest.fn();
    const { showSnackbar } = renderScreen();
    act(() => showSnackbar({ message: 'Deleted', action: { label: 'Undo', onPress } }));

    fireEvent.press(screen.getByText('Undo'));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it.each([
    [new AppError('storage_full', 'ENOSPC'), /Your phone is full/],
    [{ code: 'duplicate_class_number' }, /Number already used/],
    [{ code: 'ERR_NATIVE' }, /Something went wrong/],
    [undefined, /Something went wrong/],
  ])('translates the error %j', (error, expected) => {
    const { showError } = renderScreen();

    act(() => showError(error));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
