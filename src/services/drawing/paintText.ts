import {
  loadData,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { TEXT_BOX_COLORS } from '../../config/drawing';
import type { Rect, TextBox } from '../../types/drawing';
import type { Size } from '../../types/image';
import {
  fitRectInPage,
  TEXT_LINE_HEIGHT_EM,
  TEXT_PADDING_X_EM,
  TEXT_PADDING_Y_EM,
} from '../../utils/drawing/textBoxes';
import type { ServiceContext } from '../ServiceContext';

const FONT_FAMILY = 'Lexend';
const SHRINK_FACTOR = 0.9;
const MIN_SHRUNK_FONT_SIZE = 2;
const CORNER_RADIUS_EM = 0.25;
const BORDER_WIDTH_EM = 0.04;

export type Fonts = SkTypefaceFontProvider;

type TextLayout = { paragraph: SkParagraph; rect: Rect; fontSize: number };

export async function loadFonts({ adapters }: ServiceContext): Promise<Fonts> {
  const typeface = await loadData(adapters.drawingFont, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) {
    throw new Error('Skia could not read adapters.drawingFont as a typeface');
  }
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, FONT_FAMILY);
  return fonts;
}

/** Returns where the box is painted, which is always inside the page. */
export function measureTextBox(box: TextBox, page: Size, fonts: Fonts): Rect {
  const { paragraph, rect } = layOutTextBox(box, page, fonts);
  paragraph.dispose();
  return rect;
}

export function paintTextBox(canvas: SkCanvas, box: TextBox, page: Size, fonts: Fonts): void {
  const { paragraph, rect, fontSize } = layOutTextBox(box, page, fonts);
  const colors = TEXT_BOX_COLORS[box.color];
  const cornerRadius = fontSize * CORNER_RADIUS_EM;
  const roundedRect = { rect, rx: cornerRadius, ry: cornerRadius };

  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(colors.fill));
  canvas.drawRRect(roundedRect, paint);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(fontSize * BORDER_WIDTH_EM);
  paint.setColor(Skia.Color(colors.text));
  paint.setAlphaf(0.35);
  canvas.drawRRect(roundedRect, paint);
  paint.dispose();

  const textX = rect.x + fontSize * TEXT_PADDING_X_EM;
  paragraph.paint(canvas, textX, rect.y + fontSize * TEXT_PADDING_Y_EM);
  paragraph.dispose();
}

/** Shrinks the letters of a box that is taller than the page, so that no text is cut off. */
function layOutTextBox(
  box: TextBox,
  page: Size,
  fonts: Fonts,
  fontSize = box.fontSize,
): TextLayout {
  const paddingWidth = 2 * fontSize * TEXT_PADDING_X_EM;
  const paragraph = Skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({
      color: Skia.Color(TEXT_BOX_COLORS[box.color].text),
      fontFamilies: [FONT_FAMILY],
      fontSize,
      heightMultiplier: TEXT_LINE_HEIGHT_EM,
      halfLeading: true,
    })
    // An empty paragraph has no line to measure.
    .addText(box.text || ' ')
    .build();
  paragraph.layout(Math.max(box.maxWidth - paddingWidth, fontSize));

  const size = {
    width: Math.max(paragraph.getLongestLine(), fontSize / 2) + paddingWidth,
    height: paragraph.getHeight() + 2 * fontSize * TEXT_PADDING_Y_EM,
  };
  if (size.height > page.height && fontSize > MIN_SHRUNK_FONT_SIZE) {
    paragraph.dispose();
    return layOutTextBox(box, page, fonts, fontSize * SHRINK_FACTOR);
  }
  return { paragraph, rect: fitRectInPage(box, size, page), fontSize };
}
