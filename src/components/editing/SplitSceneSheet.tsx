import type { ReactElement } from 'react';
import { useDevices } from '../../hooks/useServices';
import { splitScene } from '../../services/editing/structureChanges';
import { headingSchema } from '../../types/script';
import { LinePreview } from '../script/LinePreview';
import { PromptSheet } from '../ui';
import type { LineEditSheetProps } from './LineEditSheetProps';

export function SplitSceneSheet({
  content,
  role,
  line,
  editor,
  onClose,
}: LineEditSheetProps): ReactElement {
  const { createId } = useDevices();
  return (
    <PromptSheet
      title="Start a new scene here"
      label="Name of the new scene"
      schema={headingSchema}
      submitLabel="Split scene"
      onSubmit={heading =>
        editor.apply(
          'Scene split',
          splitScene(content, line, createId(), heading),
        )
      }
      onClose={onClose}
    >
      <LinePreview content={content} role={role} line={line} />
    </PromptSheet>
  );
}
