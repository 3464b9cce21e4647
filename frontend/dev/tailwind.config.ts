// NativeWind runs Tailwind in the working directory, which may be this one.
export { default } from "../tailwind.config"
