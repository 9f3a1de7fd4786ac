import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BLOCK_KIND_ICONS } from '../../config/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useActionMenu } from '../../hooks/useActionMenu';
import { BLOCK_KINDS, type BlockKind } from '../../types/blockContent';
import type { BlockTarget } from '../../types/records';
import type { RootScreenProps } from '../../types/routes';
import { createId } from '../../utils/ids';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// The width that the six labels need in one row at a font scale of 1.
const MIN_ROW_WIDTH = 340;

export function BlockToolbar({ target }: { target: BlockTarget }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Class'>['navigation']>();
  const showMenu = useActionMenu();
  const { fontScale } = useAppTheme();
  const { width } = useWindowDimensions();
  const styles = useStyles();

  const openEditor: Record<BlockKind, () => void> = {
    text: () => navigation.navigate('TextEditor', { target, blockId: createId() }),
    video: () => navigation.navigate('VideoCapture', { target }),
    audio: () => navigation.navigate('AudioRecorder', { target }),
    photo: () => navigation.navigate('PhotoCapture', { target }),
    drawing: () => navigation.navigate('DrawingEditor', { target, blockId: createId() }),
    grid: () => navigation.navigate('GridEditor', { target, blockId: createId() }),
  };
  const actions = BLOCK_KINDS.map((kind) => ({
    label: t(`common.blockKinds.${kind}`),
    icon: BLOCK_KIND_ICONS[kind],
    testID: `class-add-${kind}`,
    onPress: () => {
      // In teacher mode, the new block's section may not be the one on screen.
      navigation.setParams({ section: target.section });
      openEditor[kind]();
    },
  }));

  if (fontScale > 1.5 || width < MIN_ROW_WIDTH * fontScale) {
    const title = t('notebook.class.addTitle', { section: t(`common.sections.${target.section}`) });
    return (
      <BottomBar>
        <Button
          label={t('common.add')}
          icon="add"
          testID="class-add"
          onPress={() => showMenu({ title, actions })}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <View style={styles.row}>
        {actions.map(({ label, icon, testID, onPress }) => (
          <Touchable
            key={testID}
            aria-label={t('notebook.class.addKind', { kind: label })}
            testID={testID}
            style={styles.action}
            onPress={onPress}
          >
            <View style={styles.tile}>
              <Icon name={icon} color="primary" />
            </View>
            <Text variant="label" weight="medium">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  tile: {
    width: MIN_TOUCH_SIZE,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
