import type { ImportSource } from '../../services/importing/readSource';

/** What every step of one import passes to the next. */
interface ImportFlow {
  /** The stack index of the flow's first route. The imported script replaces the routes from there on. */
  firstRouteIndex: number;
  draftOfScriptId?: string;
}

export type ImportParams = {
  /** With `draftOfScriptId`, the import becomes a new draft of that script. */
  Import: { draftOfScriptId?: string } | undefined;
  ImportPaste: { flow: ImportFlow };
  ImportPhotos: { flow: ImportFlow };
  ImportPreview: { flow: ImportFlow; source: ImportSource };
};
