export type ImportParams = {
  /** With `draftOfScriptId`, the import becomes a new draft of that script. */
  Import: { draftOfScriptId?: string } | undefined;
};
