export type ReceiveRoutes = {
  Receive: undefined;
};
