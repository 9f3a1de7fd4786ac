import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { AppThemeContext, useAppTheme } from '../context/AppThemeContext';
import { usePortalRegistry } from '../context/OverlayContext';

/** False while the screen that owns the enclosing portal is not focused. */
export const PortalVisibilityContext = createContext(true);

/**
 * Renders its children above the navigator, with the theme and route of the place of use.
 * React Native's Modal is avoided because iOS presents only one at a time.
 */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const { setLayer, removeLayer } = usePortalRegistry();
  const theme = useAppTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  // useIsFocused throws outside a screen, where app-wide menus and dialogs are rendered.
  const isVisible = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <AppThemeContext value={theme}>
            <PortalVisibilityContext value={isVisible}>{children}</PortalVisibilityContext>
          </AppThemeContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayer({ id, content, isVisible });
  }, [children, id, isVisible, navigation, route, setLayer, theme]);

  useLayoutEffect(() => () => removeLayer(id), [id, removeLayer]);

  return null;
}
