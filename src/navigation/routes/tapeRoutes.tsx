export const tapeRoutes = <></>;
