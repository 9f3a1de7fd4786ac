import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppTheme } from '../context/AppThemeContext';
import { FolderAgendaScreen } from '../screens/agenda/FolderAgendaScreen';
import { AudioRecorderScreen } from '../screens/audio/AudioRecorderScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { SignInScreen } from '../screens/backup/SignInScreen';
import { PhotoCaptureScreen } from '../screens/camera/PhotoCaptureScreen';
import { VideoCaptureScreen } from '../screens/camera/VideoCaptureScreen';
import { ClassScreen } from '../screens/classes/ClassScreen';
import { DrawingEditorScreen } from '../screens/drawing/DrawingEditorScreen';
import { FolderScreen } from '../screens/folders/FolderScreen';
import { FolderSettingsScreen } from '../screens/folders/FolderSettingsScreen';
import { GridEditorScreen } from '../screens/grid/GridEditorScreen';
import { ReaderScreen } from '../screens/notes/ReaderScreen';
import { TextEditorScreen } from '../screens/notes/TextEditorScreen';
import { TeacherPinSettingsScreen } from '../screens/teacher/TeacherPinSettingsScreen';
import { RecentlyDeletedScreen } from '../screens/trash/RecentlyDeletedScreen';
import { ImageViewerScreen } from '../screens/viewer/ImageViewerScreen';
import { VideoPlayerScreen } from '../screens/viewer/VideoPlayerScreen';
import type { RootParamList } from '../types/routes';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const { isReducedMotion } = useAppTheme();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="FolderSettings" component={FolderSettingsScreen} />
      <Stack.Screen name="Class" component={ClassScreen} />
      {/* These are cards, because iOS presents a native modal above the app's sheets and dialogs. */}
      <Stack.Screen name="TeacherPinSettings" component={TeacherPinSettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="FolderAgenda" component={FolderAgendaScreen} />
      <Stack.Group
        screenOptions={{
          animation: isReducedMotion ? 'none' : 'slide_from_bottom',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="AudioRecorder" component={AudioRecorderScreen} />
        <Stack.Screen name="TextEditor" component={TextEditorScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
        <Stack.Screen name="VideoCapture" component={VideoCaptureScreen} />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
        <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
        <Stack.Screen name="DrawingEditor" component={DrawingEditorScreen} />
        <Stack.Screen name="GridEditor" component={GridEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
