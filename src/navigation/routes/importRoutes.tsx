export const importRoutes = <></>;
