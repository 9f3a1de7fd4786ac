import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { MAX_CONTENT_WIDTH, spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { TabParamList } from '../types/routes';

const TAB_ICONS = {
  Folders: 'folder',
  Agenda: 'calendar',
  Search: 'search',
  Settings: 'settings',
} as const;

// Four labels fit across 320 dp up to this scale.
const MAX_LABEL_SCALE = 1.3;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              testID={`tab-${name.toLowerCase()}`}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={24}
                color={color}
              />
              <Text variant="label" weight="medium" color={color} maxScale={MAX_LABEL_SCALE}>
                {t(`notebook.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
