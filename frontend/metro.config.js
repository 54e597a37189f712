const { getDefaultConfig } = require("expo/metro-config");
const { slimmed, writeIcons } = require("./metro.slimming");

const config = getDefaultConfig(__dirname);

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? "";

// The address and the version are written into the code, so code that was compiled with others must not be reused.
config.cacheVersion += `${serverUrl} ${require("../package.json").version}`;

function refuseReleaseWithoutServer({ dev }, platform) {
  if (dev || !["ios", "android"].includes(platform)) return;
  if (!/^https:\/\/\S+$/.test(serverUrl))
    throw new Error(
      "A release build needs your server's https address as EXPO_PUBLIC_API_URL, in frontend/.env.local. See docs/phone-builds.md",
    );
}

config.resolver.resolveRequest = (context, name, platform) => {
  refuseReleaseWithoutServer(context, platform);
  return (
    (platform === "web" && slimmed(context, name)) ||
    context.resolveRequest(context, name, platform)
  );
};

module.exports = writeIcons().then(() => config);
