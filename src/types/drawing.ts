import type { DrawingBackground } from './blockContent';
import type { Size } from './image';

// Every length here is in page units, which do not depend on the zoom or the screen.

export const INK_COLORS = ['black', 'white', 'blue', 'red', 'green', 'yellow'] as const;
export type InkColor = (typeof INK_COLORS)[number];

export const INK_TOOLS = ['pen', 'highlighter'] as const;
export type InkTool = (typeof INK_TOOLS)[number];
export type DrawingTool = InkTool | 'eraser' | 'text';

export const TOOL_WIDTHS = ['thin', 'medium', 'thick'] as const;
export type ToolWidth = (typeof TOOL_WIDTHS)[number];

export type ToolSettings = { tool: DrawingTool; color: InkColor; width: ToolWidth };

export type Position = { x: number; y: number };
export type Rect = Position & Size;

/** `pressure` is from 0 to 1. */
export type StrokePoint = [x: number, y: number, pressure: number];

export type Stroke = {
  tool: InkTool;
  color: InkColor;
  /** The diameter at half pressure. */
  size: number;
  points: StrokePoint[];
};

export type TextBox = Position & {
  id: string;
  text: string;
  /** The width at which lines wrap. A box with shorter lines is narrower. */
  maxWidth: number;
  fontSize: number;
  color: InkColor;
};

/** `rect` is where the box is painted. */
export type MeasuredTextBox = { box: TextBox; rect: Rect };

/** What `strokesJson` stores. Strokes and text boxes are in painting order. */
export type DrawingDocument = {
  page: Size;
  strokes: readonly Stroke[];
  textBoxes: readonly TextBox[];
};

/** Everything that undo and redo restore. */
export type Drawing = DrawingDocument & { background: DrawingBackground };

export type DrawingOperation =
  | { type: 'addStroke'; stroke: Stroke }
  | { type: 'erase'; from: Position; to: Position; radius: number }
  | { type: 'eraseAll' }
  /** Adds the box, or replaces the one with its id. */
  | { type: 'putTextBox'; textBox: TextBox }
  | { type: 'removeTextBox'; id: string }
  | { type: 'setBackground'; background: DrawingBackground; photoSize: Size | null };
