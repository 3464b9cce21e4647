const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

const repositoryRoot = path.dirname(__dirname)

/** Builds the Metro config for `projectRoot`: frontend/ or frontend/dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)

  config.watchFolders = [repositoryRoot]
  // Imports in backend/src/rules must resolve to the app's own packages, so
  // that the bundle holds one copy of each.
  config.resolver.blockList = [
    config.resolver.blockList,
    /backend[\\/]node_modules[\\/]/,
  ].flat()

  return withNativeWind(config, {
    input: path.join(__dirname, "theme/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    // NativeWind's default of 14 would shrink every size by an eighth.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
