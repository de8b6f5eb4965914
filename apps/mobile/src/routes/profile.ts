export type ProfileRoutes = {
  Language: undefined;
};
