import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DrawingEditor } from '../../components/drawing/DrawingEditor';
import { DrawingProblemView } from '../../components/drawing/DrawingProblemView';
import { ErrorView } from '../../components/ErrorView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AccentProvider, useAppTheme } from '../../context/AppThemeContext';
import { useOpenedDrawing } from '../../hooks/drawing/useOpenedDrawing';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import type { RootScreenProps } from '../../types/routes';

export function DrawingEditorScreen({
  route: { params },
}: RootScreenProps<'DrawingEditor'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { state, reload } = useOpenedDrawing(params);
  const { data: parents } = useGetClassQuery(params.target.classId);
  const accentColor = params.target.section === 'teacher' ? 'purple' : parents?.folder.color;

  return (
    <AccentProvider color={accentColor}>
      {state.status === 'opened' ? (
        <DrawingEditor params={params} opened={state} />
      ) : (
        <Screen header={<ScreenHeader title={t('common.blockKinds.drawing')} leading="close" />}>
          {state.status === 'loading' ? (
            <ActivityIndicator
              size="large"
              color={colors.textSecondary}
              aria-label={t('common.loading')}
              style={styles.spinner}
            />
          ) : state.status === 'failed' ? (
            <ErrorView error={state.error} onRetry={reload} />
          ) : (
            <DrawingProblemView problem={state} onPhotoDownloaded={reload} />
          )}
        </Screen>
      )}
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
