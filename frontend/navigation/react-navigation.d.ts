import type { RootStackParams } from "./route-params"

// Types useNavigation() across the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
