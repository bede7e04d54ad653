export const feedRoutes = <></>;
