import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { IconName } from '../config/icons';
import { Button } from './Button';
import { StatusView } from './StatusView';

type PermissionDeniedViewProps = {
  icon: IconName;
  title: string;
  message: string;
  /** Alternatives that need no permission. */
  children?: ReactNode;
};

export function PermissionDeniedView({
  children,
  ...statusProps
}: PermissionDeniedViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StatusView {...statusProps} testID="permission-denied">
      <Button
        label={t('common.openSettings')}
        onPress={() => void Linking.openSettings()}
        testID="permission-open-settings"
      />
      {children}
    </StatusView>
  );
}
