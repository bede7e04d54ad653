import type { ScriptEditorBinding } from '../../hooks/editing/useScriptEditor';
import type { LineSheetProps } from '../script/LinePreview';

export interface LineEditSheetProps extends LineSheetProps {
  editor: ScriptEditorBinding;
}
