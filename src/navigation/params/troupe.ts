export type TroupeParams = {
  Troupes: undefined;
  Troupe: { troupeId: string };
  TroupeMembers: { troupeId: string };
  JoinTroupe: { code: string } | undefined;
  ScanInvite: undefined;
  CastBoard: { scriptId: string };
  /** Without a troupe, shows the feedback of all. */
  Feedback: { troupeId: string } | undefined;
};
