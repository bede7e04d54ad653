export const guidedRoutes = <></>;
