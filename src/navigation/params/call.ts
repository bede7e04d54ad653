export type CallParams = {
  Call: { troupeId: string; isAnswering?: boolean };
};
