export type CallParams = {
  Call: { troupeId: string };
};
