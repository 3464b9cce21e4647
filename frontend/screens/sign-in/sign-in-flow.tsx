import { createNativeStackNavigator } from "@react-navigation/native-stack"

import { useSessionStage } from "@/services/api/account"

import { KeepAccountScreen } from "./keep-account-screen"
import { PhoneNumberScreen } from "./phone-number-screen"
import type { SignInStackParams } from "./sign-in-routes"
import { SignInScreen } from "./sign-in-screen"
import { VerificationCodeScreen } from "./verification-code-screen"

const Stack = createNativeStackNavigator<SignInStackParams>()

/** The screens before Home. The session's stage selects them. */
export function SignInFlow() {
  const stage = useSessionStage()
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === "signed_out" ? (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      ) : stage === "deletion_pending" ? (
        <Stack.Screen name="KeepAccount" component={KeepAccountScreen} />
      ) : (
        <>
          <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
          <Stack.Screen
            name="VerificationCode"
            component={VerificationCodeScreen}
          />
        </>
      )}
    </Stack.Navigator>
  )
}
