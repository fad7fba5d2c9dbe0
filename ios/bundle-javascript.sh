#!/bin/bash
# Xcode build phase. Build settings arrive as environment variables.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  # A debug build loads the dev entry from Metro and may use plain HTTP on the local network.
  export SKIP_BUNDLING=1
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  for name in EXPO_PUBLIC_DOMAIN BUGSNAG_API_KEY GOOGLE_MAPS_IOS_KEY; do
    if [[ -z "${!name}" ]]; then
      echo "error: A release build needs the environment variable $name" >&2
      exit 1
    fi
  done
fi

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE=index.js
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
