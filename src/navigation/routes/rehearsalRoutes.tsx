export const rehearsalRoutes = <></>;
