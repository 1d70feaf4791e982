export type AccountRoutes = {
  /** `refusal` is the code of the free tier's limit that led here. */
  Subscribe: { refusal?: string } | undefined;
  SignIn: undefined;
  Account: undefined;
};
