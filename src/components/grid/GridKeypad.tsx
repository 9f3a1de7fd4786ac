import { useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../config/tokens';
import { useAppSelector } from '../../store/hooks';
import type { GridAction, GridEditorState } from '../../utils/grid/gridEditor';
import { canRedo, canUndo } from '../../utils/history';
import { GridKey } from './GridKey';

// Each symbol has a spoken name, because screen readers skip or misread most of them.
const SYMBOLS = {
  divide: '÷',
  multiply: '×',
  minus: '−',
  plus: '+',
  equals: '=',
  openBracket: '(',
  closeBracket: ')',
  openSquareBracket: '[',
  closeSquareBracket: ']',
  lessThan: '<',
  greaterThan: '>',
  lessOrEqual: '≤',
  greaterOrEqual: '≥',
  squared: '²',
  cubed: '³',
  power: '^',
  squareRoot: '√',
  notEqual: '≠',
  percent: '%',
  slash: '/',
  unknown: 'x',
} as const;

type KeyName = number | 'decimal' | keyof typeof SYMBOLS;

const DIGIT_PAGE: KeyName[][] = [
  [7, 8, 9, 'divide'],
  [4, 5, 6, 'multiply'],
  [1, 2, 3, 'minus'],
  [0, 'decimal', 'equals', 'plus'],
];

const SYMBOL_PAGE: KeyName[][] = [
  ['openBracket', 'closeBracket', 'openSquareBracket', 'closeSquareBracket'],
  ['lessThan', 'greaterThan', 'lessOrEqual', 'greaterOrEqual'],
  ['squared', 'cubed', 'power', 'squareRoot'],
  ['notEqual', 'percent', 'slash', 'unknown'],
];

const ARROWS = [
  ['left', 'arrow-back'],
  ['up', 'arrow-up'],
  ['down', 'arrow-down'],
  ['right', 'arrow-forward'],
] as const;

type GridKeypadProps = {
  state: GridEditorState;
  dispatch: Dispatch<GridAction>;
  isCompact: boolean;
  onUseKeyboard: () => void;
};

export function GridKeypad({
  state,
  dispatch,
  isCompact,
  onUseKeyboard,
}: GridKeypadProps): ReactElement {
  const { t } = useTranslation();
  const cursorMove = useAppSelector(({ settings }) => settings.gridCursorMove);
  const [isSymbolPage, setIsSymbolPage] = useState(false);

  function renderCharacterKey(name: KeyName): ReactElement {
    const isDigit = typeof name === 'number';
    const text = isDigit
      ? String(name)
      : name === 'decimal'
        ? t('grid.decimalSeparator')
        : SYMBOLS[name];
    return (
      <GridKey
        key={name}
        label={isDigit ? text : t(`grid.keys.${name}`)}
        face={{ text }}
        isTinted={!isDigit && name !== 'decimal'}
        testID={`grid-key-${name}`}
        onPress={() => {
          dispatch({ type: 'typeKey', key: text, cursorMove });
          setIsSymbolPage(false);
        }}
      />
    );
  }

  const sideKeys = [
    <GridKey
      key="backspace"
      label={t('grid.keys.backspace')}
      face={{ icon: 'backspace-outline' }}
      testID="grid-key-backspace"
      onPress={() => dispatch({ type: 'backspace', cursorMove })}
    />,
    <GridKey
      key="page"
      label={t(isSymbolPage ? 'grid.keys.digits' : 'grid.keys.symbols')}
      face={{ text: isSymbolPage ? '123' : '(x²)' }}
      testID="grid-key-symbols"
      onPress={() => setIsSymbolPage(!isSymbolPage)}
    />,
    <GridKey
      key="letters"
      label={t('grid.keys.letters')}
      face={{ text: 'abc' }}
      testID="grid-key-letters"
      onPress={onUseKeyboard}
    />,
    <GridKey
      key="redo"
      label={t('common.redo')}
      face={{ icon: 'arrow-redo-outline' }}
      disabled={!canRedo(state.history)}
      testID="grid-key-redo"
      onPress={() => dispatch({ type: 'redo' })}
    />,
  ];

  const gap = isCompact ? spacing.xs : spacing.sm;
  const rowStyle = [styles.row, { gap, minHeight: isCompact ? MIN_TOUCH_SIZE : 52 }];

  return (
    <View style={[styles.keypad, { gap }]}>
      {(isSymbolPage ? SYMBOL_PAGE : DIGIT_PAGE).map((names, rowIndex) => (
        <View key={rowIndex} style={rowStyle}>
          {names.map(renderCharacterKey)}
          {sideKeys[rowIndex]}
        </View>
      ))}
      <View style={rowStyle}>
        {ARROWS.map(([direction, icon]) => (
          <GridKey
            key={direction}
            label={t(`grid.keys.${direction}`)}
            face={{ icon }}
            testID={`grid-key-${direction}`}
            onPress={() => dispatch({ type: 'move', direction })}
          />
        ))}
        <GridKey
          label={t('common.undo')}
          face={{ icon: 'arrow-undo-outline' }}
          disabled={!canUndo(state.history)}
          testID="grid-key-undo"
          onPress={() => dispatch({ type: 'undo' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row' },
});
