import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { EditingParams } from './params/editing';
import type { ImportParams } from './params/import';
import type { LibraryParams } from './params/library';
import type { RehearsalParams } from './params/rehearsal';
import type { SettingsParams } from './params/settings';

export type StackParams = LibraryParams &
  EditingParams &
  ImportParams &
  RehearsalParams &
  SettingsParams;

export const Stack = createNativeStackNavigator<StackParams>();
