export const deletionRoutes = <></>;
