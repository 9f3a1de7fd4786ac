import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { BlockKind } from '../types/blockContent';
import type { Section } from '../types/records';

export type IconName = IoniconsIconName;

export const SECTION_ICONS: Record<Section, IconName> = {
  general: 'document-text',
  summaries: 'bulb',
  homework: 'create',
  teacher: 'school',
};

export const BLOCK_KIND_ICONS: Record<BlockKind, IconName> = {
  text: 'text',
  video: 'videocam',
  audio: 'mic',
  photo: 'camera',
  drawing: 'brush',
  grid: 'grid',
};
