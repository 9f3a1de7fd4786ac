import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BlockTarget, Section } from './records';

/** For a new block, the caller generates `blockId`. */
export type BlockEditorParams = { blockId: string; target: BlockTarget };

export type TabParamList = {
  Folders: undefined;
  /** `itemId` opens that item's editor, as after a tap on its notification. */
  Agenda: { itemId?: string } | undefined;
  Search: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Folder: { folderId: string };
  FolderSettings: { folderId: string };
  FolderAgenda: { folderId: string };
  /** `blockId` scrolls to that block. */
  Class: { classId: string; section?: Section; blockId?: string };
  TextEditor: BlockEditorParams;
  /** Shows one text block, or the whole section when `blockId` is omitted. */
  Reader: { target: BlockTarget; blockId?: string; startsSpeaking: boolean };
  PhotoCapture: { target: BlockTarget };
  VideoCapture: { target: BlockTarget };
  ImageViewer: { blockId: string };
  VideoPlayer: { blockId: string };
  AudioRecorder: { target: BlockTarget };
  /** `sourceBlockId` starts a new drawing over that photo or drawing. */
  DrawingEditor: BlockEditorParams & { sourceBlockId?: string };
  GridEditor: BlockEditorParams;
  TeacherPinSettings: undefined;
  RecentlyDeleted: undefined;
  Backup: undefined;
  SignIn: { restoresAfterSignIn: boolean };
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends AppParamList {}
  }
}

type AppParamList = RootParamList;
