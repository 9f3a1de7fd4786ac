import type { IconName } from '../config/icons';
import type { FolderColor } from './records';

export type OptionValue = string | number | null;

/** One choice of a chip group, segmented control or select field. */
export type Option<Value extends OptionValue> = {
  value: Value;
  label: string;
  icon?: IconName;
  /** The colour of `icon`. */
  color?: FolderColor;
  testID?: string;
};
