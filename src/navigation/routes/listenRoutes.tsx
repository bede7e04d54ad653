export const listenRoutes = <></>;
