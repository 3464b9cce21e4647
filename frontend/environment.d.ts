/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

// The package ships an empty declaration file for this entry point.
declare module "nativewind/preset" {
  const preset: import("tailwindcss").Config
  export default preset
}

declare module "*.png" {
  const assetId: number
  export default assetId
}
