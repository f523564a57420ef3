const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the first screen does not wait for the others' libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build names a folder of smaller fonts, which take the place of the packages' own.
const smallFonts = process.env.SMALL_FONTS_DIR;
if (smallFonts) {
  const names = readdirSync(smallFonts);
  config.resolver.assetExts.push('woff2');
  config.resolver.resolveRequest = (context, request, platform) => {
    const name = path.basename(request).replace(/\.ttf$/, '.woff2');
    const wanted = names.includes(name) ? path.join(smallFonts, name) : request;
    return context.resolveRequest(context, wanted, platform);
  };
}

module.exports = config;
