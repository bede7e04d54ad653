export const troupeRoutes = <></>;
