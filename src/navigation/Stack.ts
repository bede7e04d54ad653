import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AccountParams } from './params/account';
import type { CallParams } from './params/call';
import type { DeletionParams } from './params/deletion';
import type { EditingParams } from './params/editing';
import type { FeedParams } from './params/feed';
import type { GuidedParams } from './params/guided';
import type { ImportParams } from './params/import';
import type { LearningParams } from './params/learning';
import type { LibraryParams } from './params/library';
import type { ListenParams } from './params/listen';
import type { RecordingParams } from './params/recording';
import type { RehearsalParams } from './params/rehearsal';
import type { SettingsParams } from './params/settings';
import type { TapeParams } from './params/tape';
import type { TrainingParams } from './params/training';
import type { TroupeParams } from './params/troupe';

export type StackParams = LibraryParams &
  EditingParams &
  ImportParams &
  RehearsalParams &
  LearningParams &
  AccountParams &
  TrainingParams &
  GuidedParams &
  RecordingParams &
  ListenParams &
  TapeParams &
  TroupeParams &
  CallParams &
  FeedParams &
  DeletionParams &
  SettingsParams;

export const Stack = createNativeStackNavigator<StackParams>();
