import type { PreviewSource } from '../../hooks/importing/useSourceReading';

/** What every step of one import passes to the next. */
interface ImportFlow {
  /** The stack index of the flow's first route. The imported script replaces the routes from there on. */
  firstRouteIndex: number;
  draftOfScriptId?: string;
  /** The troupe that the imported script is shared with. */
  troupeId?: string;
}

export type ImportParams = {
  /** With `draftOfScriptId`, the import becomes a new draft of that script. */
  Import: Omit<ImportFlow, 'firstRouteIndex'> | undefined;
  ImportPaste: { flow: ImportFlow };
  ImportPhotos: { flow: ImportFlow };
  ImportPreview: { flow: ImportFlow; source: PreviewSource };
};
