export type GuidedParams = {
  GuidedSession: { scriptId: string };
};
