export type SettingsParams = {
  Settings: undefined;
  Privacy: undefined;
  About: undefined;
};
