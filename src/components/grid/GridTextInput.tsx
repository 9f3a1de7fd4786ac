import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { getCell, MAX_CELL_LENGTH } from '../../utils/grid/grid';
import type { GridAction, GridEditorState } from '../../utils/grid/gridEditor';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

type GridTextInputProps = {
  state: GridEditorState;
  dispatch: Dispatch<GridAction>;
  onUseKeypad: () => void;
};

/** Edits the active cell with the system keyboard. */
export function GridTextInput({ state, dispatch, onUseKeypad }: GridTextInputProps): ReactElement {
  const { t } = useTranslation();
  const { grid, cursor } = state.history.present;

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          label={t('grid.cell.position', { row: cursor.row + 1, column: cursor.col + 1 })}
          value={getCell(grid, cursor).value}
          maxCharacterCount={MAX_CELL_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          testID="grid-text-input"
          onChangeText={(value) => dispatch({ type: 'setValue', value: value.trim() })}
          onSubmitEditing={() => dispatch({ type: 'move', direction: 'right' })}
        />
      </View>
      <IconButton
        icon="keypad"
        variant="tinted"
        label={t('grid.keys.digits')}
        testID="grid-use-keypad"
        onPress={onUseKeypad}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, padding: spacing.md },
  field: { flex: 1 },
});
