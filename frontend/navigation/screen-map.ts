import type { ParamListBase } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ComponentType } from "react"
import type { RootStackParams } from "./route-params"

/** The component for each of a feature's routes. */
export type ScreenMap<Params extends ParamListBase> = {
  [Name in keyof Params & keyof RootStackParams]: ComponentType<
    NativeStackScreenProps<RootStackParams, Name>
  >
}
