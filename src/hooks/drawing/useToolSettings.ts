import { useState } from 'react';

import type { DrawingTool, InkColor, ToolSettings, ToolWidth } from '../../types/drawing';

export type ToolControls = ToolSettings & {
  setTool: (tool: DrawingTool) => void;
  setColor: (color: InkColor) => void;
  setWidth: (width: ToolWidth) => void;
};

/** Each tool keeps its own colour and width. */
export function useToolSettings(isOverPhoto: boolean): ToolControls {
  const [tool, setTool] = useState<DrawingTool>('pen');
  const [styles, setStyles] = useState<Record<DrawingTool, Omit<ToolSettings, 'tool'>>>({
    // Red shows on a dark board and on white paper.
    pen: { color: isOverPhoto ? 'red' : 'black', width: 'medium' },
    highlighter: { color: 'yellow', width: 'medium' },
    eraser: { color: 'black', width: 'medium' },
    text: { color: 'blue', width: 'medium' },
  });

  return {
    ...styles[tool],
    tool,
    setTool,
    setColor: (color) => setStyles({ ...styles, [tool]: { ...styles[tool], color } }),
    setWidth: (width) => setStyles({ ...styles, [tool]: { ...styles[tool], width } }),
  };
}
