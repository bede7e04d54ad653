export type TroupeParams = {
  Troupes: undefined;
  Troupe: { troupeId: string };
  Feedback: undefined;
};
