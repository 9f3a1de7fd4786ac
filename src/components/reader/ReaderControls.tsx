import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReadAloud } from '../../hooks/useReadAloud';
import { useAppSelector } from '../../store/hooks';
import { LANGUAGES, type Language } from '../../types/records';
import { BottomBar } from '../BottomBar';
import { IconButton } from '../IconButton';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { SpeechRateSheet } from './SpeechRateSheet';

const PLAY_BUTTON_SIZE = 64;
const PILL_WIDTH = 64;
// The five controls share one row, which leaves the height of the screen to the text.
const PILL_MAX_FONT_SCALE = 1.6;

type ReaderControlsProps = {
  readAloud: ReadAloud;
  sentenceCount: number;
  language: Language;
  onLanguageChange: (language: Language) => void;
};

export function ReaderControls({
  readAloud: { isPlaying, sentenceIndex, play, pause, selectSentence },
  sentenceCount,
  language,
  onLanguageChange,
}: ReaderControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDecimal } = useFormatters();
  const rateText = `${formatDecimal(useAppSelector((state) => state.settings.ttsRate))}×`;
  const [openSheet, setOpenSheet] = useState<'rate' | 'language' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const index = sentenceIndex ?? -1;

  return (
    <BottomBar>
      <View style={styles.row}>
        <PillButton
          text={rateText}
          aria-label={`${t('settings.speechRate')}: ${rateText}`}
          onPress={() => setOpenSheet('rate')}
          testID="reader-rate"
        />
        <IconButton
          icon="play-skip-back"
          label={t('reader.previousSentence')}
          disabled={index < 0}
          onPress={() => selectSentence(Math.max(index - 1, 0))}
          testID="reader-previous"
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'reader.pause' : 'reader.play')}
          variant="filled"
          size={PLAY_BUTTON_SIZE}
          onPress={isPlaying ? pause : play}
          testID="reader-play"
        />
        <IconButton
          icon="play-skip-forward"
          label={t('reader.nextSentence')}
          disabled={index === sentenceCount - 1}
          onPress={() => selectSentence(index + 1)}
          testID="reader-next"
        />
        <PillButton
          text={language.toUpperCase()}
          aria-label={`${t('reader.language')}: ${t(`common.languages.${language}`)}`}
          onPress={() => setOpenSheet('language')}
          testID="reader-language"
        />
      </View>
      {openSheet === 'rate' && <SpeechRateSheet onClose={closeSheet} />}
      {openSheet === 'language' && (
        <OptionSheet
          title={t('reader.folderLanguage')}
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
            testID: `reader-language-${value}`,
          }))}
          value={language}
          onChange={onLanguageChange}
          onClose={closeSheet}
        />
      )}
    </BottomBar>
  );
}

function PillButton({ text, ...touchableProps }: TouchableProps & { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.pill}>
      <Text
        variant="caption"
        weight="semibold"
        color="textSecondary"
        maxScale={PILL_MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pill: {
    minWidth: PILL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
