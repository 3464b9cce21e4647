import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { act, render } from "@testing-library/react-native"
import { OverlayHost } from "@/components/overlay-host"
import { ToastContainer } from "@/components/toast"
import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { AppProviders } from "@/providers/app-providers"
import { AppLockGate } from "@/screens/app-lock/app-lock-gate"
import { createFakeApi } from "./fake-api"
import { buildUser, storeTestSession } from "./session"

const Stack = createNativeStackNavigator()

/** Connects fake adapters to a fake API, signed in unless `user` is null. */
export async function createTestEnvironment({
  routes = {},
  api = createFakeApi(routes),
  adapters = createFakeAdapters(),
  user = buildUser(),
} = {}) {
  adapters.apiUrl = api.http.baseUrl
  adapters.fileTransfer.fetch = api.http.fetch
  if (user) await storeTestSession(adapters, user)
  return { api, adapters }
}

/** Renders `element` and waits for the providers to read their storage. */
export async function renderAndRestore(element) {
  const result = render(element)
  await act(async () => {})
  return result
}

/**
 * Renders `Component` as a screen above one named "Previous", with the real
 * providers. `screens` adds other real screens; a navigation to any other
 * route is only recorded for `getCurrentRoute`.
 */
export async function renderScreen(
  Component,
  { name = "Subject", params, screens = {}, ...options } = {},
) {
  const { api, adapters } = await createTestEnvironment(options)
  const navigationRef = createNavigationContainerRef()
  const components = { Previous: () => null, [name]: Component, ...screens }
  let unhandledRoute

  const result = await renderAndRestore(
    <AppProviders adapters={adapters} http={api.http}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: "Previous" }, { name, params }] }}
        onUnhandledAction={(action) => (unhandledRoute = action.payload)}
      >
        <AppLockGate>
          <OverlayHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {Object.entries(components).map(([routeName, component]) => (
                <Stack.Screen
                  key={routeName}
                  name={routeName}
                  component={component}
                />
              ))}
            </Stack.Navigator>
          </OverlayHost>
          <ToastContainer />
        </AppLockGate>
      </NavigationContainer>
    </AppProviders>,
  )

  return {
    ...result,
    api,
    adapters,
    navigationRef,
    getCurrentRoute: () => unhandledRoute ?? navigationRef.getCurrentRoute(),
  }
}

export function renderWithProviders(element, options) {
  return renderScreen(() => element, options)
}
