import type { ReactNode } from 'react';

import type { TextSpan } from '../../types/richText';
import { Text } from '../Text';

/** Renders formatted spans inside a `Text`. */
export function TextSpans({ spans }: { spans: TextSpan[] }): ReactNode {
  return spans.map(({ text, isBold, isItalic }, index) =>
    isBold || isItalic ? (
      <Text key={index} weight={isBold ? 'bold' : undefined} isItalic={isItalic}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
