import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParams = {
  SignIn: undefined;
  Email: undefined;
  Code: { email: string };
  Onboarding: { token: string };
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<AuthParams, Name>;
