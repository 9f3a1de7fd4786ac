import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../context/AppThemeContext';
import { useGridEditor } from '../../hooks/useGridEditor';
import { useSnackbar } from '../../hooks/useSnackbar';
import { playHaptic } from '../../lib/haptics';
import type { EditableBlock } from '../../types/notebook';
import type { BlockEditorParams } from '../../types/routes';
import { describeCell } from '../../utils/grid/describeGrid';
import { getCell, getColumnCount, MAX_CELL_LENGTH } from '../../utils/grid/grid';
import { exceedsCellLength, type GridAction } from '../../utils/grid/gridEditor';
import { RecordingBar } from '../audio/RecordingBar';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { AutosaveFailureNotice } from '../notes/AutosaveFailureNotice';
import { NoticeArea } from '../notes/NoticeArea';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { EditableGrid } from './EditableGrid';
import { GridKeypad } from './GridKeypad';
import { GridSizeSheet } from './GridSizeSheet';
import { GridTextInput } from './GridTextInput';
import { GridTools } from './GridTools';

const MIN_REGULAR_HEIGHT = 760;

type GridEditorProps = { params: BlockEditorParams; editable: EditableBlock };

export function GridEditor({ params, editable }: GridEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const { state, dispatch, autosave, markUnsaved } = useGridEditor(params, editable);
  const [isUsingKeyboard, setIsUsingKeyboard] = useState(false);
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);

  const { grid, cursor } = state.history.present;
  const isLandscape = width > height;
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const activeCellDescription = describeCell(t, cursor, getCell(grid, cursor));
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(activeCellDescription);
  }, [activeCellDescription]);

  function dispatchInput(action: GridAction): void {
    if (exceedsCellLength(state, action)) {
      playHaptic('error');
      showSnackbar({ message: t('grid.cellFull', { max: MAX_CELL_LENGTH }) });
    } else {
      playHaptic('selection');
      dispatch(action);
    }
  }

  function saveAndClose(): void {
    if (!editable.block) {
      markUnsaved();
    }
    navigation.goBack();
  }

  const dimensions = `${t('grid.rowCount', { count: grid.rows.length })} × ${t('grid.columnCount', { count: getColumnCount(grid) })}`;
  const header = (
    <ScreenHeader
      title={isLargeText ? '' : t('common.blockKinds.grid')}
      subtitle={isLargeText ? undefined : dimensions}
      actions={
        <>
          <IconButton
            icon="options-outline"
            label={t('grid.size')}
            testID="grid-size"
            onPress={() => setIsSizeSheetOpen(true)}
          />
          <Button
            variant="text"
            isCompact
            label={t('common.done')}
            testID="grid-done"
            onPress={saveAndClose}
          />
        </>
      }
    />
  );
  const inputProps = { state, dispatch: dispatchInput };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen testID="grid-editor" header={header} isFullWidth={isLandscape}>
        <View style={[styles.fill, isLandscape && styles.columns]}>
          <View style={[styles.fill, isLandscape && styles.sideGrid]}>
            <EditableGrid state={state} dispatch={dispatch} />
            {autosave.state.status === 'failed' && (
              <NoticeArea>
                <AutosaveFailureNotice autosave={autosave} />
              </NoticeArea>
            )}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="always"
            bounces={false}
            contentContainerStyle={styles.controlsContent}
            style={[styles.controls, isLandscape && styles.sideControls]}
          >
            <RecordingBar />
            {isUsingKeyboard ? (
              <GridTextInput {...inputProps} onUseKeypad={() => setIsUsingKeyboard(false)} />
            ) : (
              <>
                <GridTools {...inputProps} isCollapsed={isCompact || isLargeText} />
                <GridKeypad
                  {...inputProps}
                  isCompact={isCompact}
                  onUseKeyboard={() => setIsUsingKeyboard(true)}
                />
              </>
            )}
          </ScrollView>
        </View>
        {isSizeSheetOpen && (
          <GridSizeSheet
            grid={grid}
            dispatch={dispatch}
            onClose={() => setIsSizeSheetOpen(false)}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  controls: { flexGrow: 0 },
  controlsContent: { flexGrow: 1, justifyContent: 'center' },
  sideGrid: { justifyContent: 'center' },
  sideControls: { width: '45%', maxWidth: 480 },
});
