import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../config/icons';
import { spacing } from '../../config/tokens';
import type { Paper } from '../../hooks/drawing/usePaper';
import { DRAWING_BACKGROUNDS, type DrawingBackground } from '../../types/blockContent';
import { Sheet } from '../Sheet';
import { SheetItem } from '../SheetItem';

const PAPER_ICONS: Record<DrawingBackground, IconName> = {
  blank: 'document',
  grid: 'grid',
  photo: 'image',
};

type PaperSheetProps = { background: DrawingBackground; paper: Paper; onClose: () => void };

export function PaperSheet({ background, paper, onClose }: PaperSheetProps): ReactNode {
  const { t } = useTranslation();
  const options = DRAWING_BACKGROUNDS.filter((option) => option !== 'photo' || paper.photo);

  return (
    <Sheet title={t('drawing.paper.title')} onClose={onClose} testID="drawing-paper-sheet">
      <View style={styles.list}>
        <View role="radiogroup" aria-label={t('drawing.paper.title')}>
          {options.map((option) => (
            <SheetItem
              key={option}
              label={t(`drawing.paper.${option}`)}
              icon={PAPER_ICONS[option]}
              isChecked={option === background}
              onPress={() => {
                onClose();
                paper.setBackground(option);
              }}
              testID={`drawing-paper-${option}`}
            />
          ))}
        </View>
        <SheetItem
          label={t(paper.photo ? 'drawing.paper.replacePhoto' : 'drawing.paper.choosePhoto')}
          icon="images"
          onPress={() => {
            onClose();
            void paper.pickPhoto();
          }}
          testID="drawing-paper-gallery"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm },
});
