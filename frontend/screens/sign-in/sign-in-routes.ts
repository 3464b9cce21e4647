import type { NativeStackScreenProps } from "@react-navigation/native-stack"

export type SignInStackParams = {
  SignIn: undefined
  KeepAccount: undefined
  PhoneNumber: undefined
  /** `phone` is in E.164 format. */
  VerificationCode: { phone: string; resendAfterSeconds: number }
}

export type SignInScreenProps<Name extends keyof SignInStackParams> =
  NativeStackScreenProps<SignInStackParams, Name>
