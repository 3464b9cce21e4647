import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType } from "react"
import { wrapInErrorBoundary } from "@/components/error-boundary"
import { SignInFlow } from "@/screens/sign-in/sign-in-flow"
import { useSessionStage } from "@/services/api/account"
import type { RootStackParams } from "./route-params"
import { accountScreens } from "./routes/account.routes"
import { cardScreens } from "./routes/cards.routes"
import { contactScreens } from "./routes/contacts.routes"
import { enquiryScreens } from "./routes/enquiries.routes"
import { profileScreens } from "./routes/profiles.routes"
import { supportScreens } from "./routes/support.routes"
import { toolScreens } from "./routes/tools.routes"
import { SignedInEffects } from "./signed-in-effects"
import { TabNavigator } from "./tab-navigator"

const Stack = createNativeStackNavigator<RootStackParams>()

// ScreenMap has already checked each component against its route's parameters.
const SIGNED_IN_SCREENS = Object.entries({
  Tabs: TabNavigator,
  ...accountScreens,
  ...cardScreens,
  ...contactScreens,
  ...enquiryScreens,
  ...profileScreens,
  ...supportScreens,
  ...toolScreens,
}) as [keyof RootStackParams, ComponentType][]

export function RootNavigator() {
  const isSignedIn = useSessionStage() === "ready"

  return (
    <>
      <Stack.Navigator
        screenLayout={wrapInErrorBoundary}
        screenOptions={{ headerShown: false }}
      >
        {isSignedIn ? (
          SIGNED_IN_SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))
        ) : (
          <Stack.Screen name="SignInFlow" component={SignInFlow} />
        )}
      </Stack.Navigator>
      {isSignedIn && <SignedInEffects />}
    </>
  )
}
