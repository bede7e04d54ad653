export type DeletionParams = {
  DeleteAccount: undefined;
};
