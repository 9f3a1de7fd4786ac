import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Outlines on a 24-unit square, so that every tool has the same line weight. */
const GLYPH_PATHS = {
  pen: 'M4 20l1-4.5L16.5 4a2.1 2.1 0 0 1 3 0l.5.5a2.1 2.1 0 0 1 0 3L8.5 19zM14.5 6l3.5 3.5',
  highlighter:
    'M9 10l6.6-6.6a1.5 1.5 0 0 1 2.1 0l3 3a1.5 1.5 0 0 1 0 2.1L14 15zM9 10l-2 4.5 2.5 2.5 4.5-2M7 14.5L3.5 18H8.5l1-1M3 21.5h18',
  eraser:
    'M8 20l-4.4-4.4a2 2 0 0 1 0-2.8l9.2-9.2a2 2 0 0 1 2.8 0l4.8 4.8a2 2 0 0 1 0 2.8L11.6 20M8 20h13M8 8.4l7.6 7.6',
  text: 'M2 19L7.5 5 13 19M4 14.5h7M21.5 11.5V19M21.5 15.25a3.25 3.75 0 1 1-6.5 0 3.25 3.75 0 1 1 6.5 0',
  paper:
    'M6 3h12a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM4 9h16M4 15h16M9.3 3v18M14.7 3v18',
  smaller: 'M3 19L7.5 8 12 19M4.5 15.5h6M15 9h6',
  larger: 'M2 20L8 4l6 16M4 15h8M15 8h7M18.5 4.5v7',
  narrower: 'M12 5v14M2 12h7M6 9l3 3-3 3M22 12h-7M18 9l-3 3 3 3',
  wider: 'M2.5 5v14M21.5 5v14M6 12h12M9 9l-3 3 3 3M15 9l3 3-3 3',
  left: 'M19 12H5M11 6l-6 6 6 6',
  right: 'M5 12h14M13 6l6 6-6 6',
  up: 'M12 19V5M6 11l6-6 6 6',
  down: 'M12 5v14M6 13l6 6 6-6',
  edit: 'M4 6h16a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2zM6 10h.1M10 10h.1M14 10h.1M18 10h.1M8 14.5h8',
  delete: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  done: 'M4.5 12.5l5 5L20 6.5',
} as const;

export type GlyphName = keyof typeof GLYPH_PATHS;

type ToolGlyphProps = { name: GlyphName; size: number; color: string };

export function ToolGlyph({ name, size, color }: ToolGlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={GLYPH_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
