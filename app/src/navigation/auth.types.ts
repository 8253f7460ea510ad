import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: { mode: 'signIn' | 'signUp' };
  ResetPassword: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;
