import type { ComponentProps, ReactElement } from 'react';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import { MicrophoneSheet } from '../audio/MicrophoneSheet';
import { LineRangeSheet } from '../practice/LineRangeSheet';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import { VoicesSheet } from '../voices/VoicesSheet';
import { OptionsSheet } from './options/OptionsSheet';

export type SheetName = 'options' | 'voices' | 'scenes' | 'range';

export interface RunSheetsProps {
  rehearsal: Rehearsal;
  sheet: SheetName | null;
  canChangeSelection: boolean;
  onChangeSheet(sheet: SheetName | null): void;
  onRecordCues?: ComponentProps<typeof VoicesSheet>['onRecordCues'];
}

export function RunSheets({
  rehearsal,
  sheet,
  canChangeSelection,
  onChangeSheet,
  onRecordCues,
}: RunSheetsProps): ReactElement {
  const { content, role, run, selection, changeSelection } = rehearsal;
  const closeSheet = (): void => onChangeSheet(null);
  const pickerProps = { content, role, onClose: closeSheet };
  const sceneId =
    'sceneId' in selection ? selection.sceneId : run.step?.line.sceneId;
  return (
    <>
      {sheet === 'options' && (
        <OptionsSheet
          rehearsal={rehearsal}
          onChooseRange={
            canChangeSelection && sceneId
              ? () => onChangeSheet('range')
              : undefined
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'voices' && (
        <VoicesSheet
          voices={rehearsal.voices}
          onRecordCues={onRecordCues}
          onClose={closeSheet}
        />
      )}
      {sheet === 'scenes' && (
        <ScenePickerSheet
          {...pickerProps}
          sceneId={sceneId}
          onSelect={id => changeSelection({ sceneId: id })}
        />
      )}
      {sheet === 'range' && sceneId !== undefined && (
        <LineRangeSheet
          {...pickerProps}
          sceneId={sceneId}
          onSelect={changeSelection}
        />
      )}
      <MicrophoneSheet
        microphone={run.microphone}
        fallbackLabel="Tap to advance instead"
        onFallback={() => rehearsal.preferences.update({ advanceMode: 'tap' })}
      />
    </>
  );
}
