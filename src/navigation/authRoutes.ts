export type AuthStackParamList = {
  /** `resetEmail` is the address whose password was just reset. */
  SignIn: { resetEmail: string } | undefined;
  ResetPassword: { email: string };
};
