export const trainingRoutes = <></>;
