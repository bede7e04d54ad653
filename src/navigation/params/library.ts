export type LibraryParams = {
  Library: undefined;
  Script: { scriptId: string; lineId?: string };
};
