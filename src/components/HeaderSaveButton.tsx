import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Button } from './Button';

type HeaderSaveButtonProps = { onPress: () => void; isLoading?: boolean; testID: string };

export function HeaderSaveButton(props: HeaderSaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return <Button {...props} label={t('common.save')} isCompact style={styles.button} />;
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  // Lines the filled edge up with the screen's padding, unless large text needs the width.
  button: { marginRight: isLargeText ? 0 : spacing.sm },
}));
