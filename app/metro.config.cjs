const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../rules'));
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// The web build swaps the icon font and its table of names for ones cut to the icons in use.
const iconSubset = process.env.BMF_ICON_SUBSET;
if (iconSubset) {
  config.resolver.resolveRequest = (context, name, platform) => {
    const [iconFile] = /MaterialCommunityIcons\.(ttf|json)$/.exec(name) ?? [];
    const wanted = iconFile ? path.join(iconSubset, iconFile) : name;
    return context.resolveRequest(context, wanted, platform);
  };
}

module.exports = config;
