import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { StatusView } from '../components/StatusView';

type FatalErrorScreenProps = { cause: 'startup' | 'crash'; onRetry: () => void };

/** Renders without the store and the navigator, because either may be what failed. */
export function FatalErrorScreen({ cause, onRetry }: FatalErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="fatal-error-screen">
      <StatusView
        icon="construct"
        title={t(`notebook.${cause}.title`)}
        message={t(`notebook.${cause}.message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </StatusView>
    </Screen>
  );
}
