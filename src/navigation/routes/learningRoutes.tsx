export const learningRoutes = <></>;
