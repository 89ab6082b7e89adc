#!/bin/sh
# Checks .env, and writes the build settings that come from it to tmp.xcconfig.
# Run by `pod install`, and by Xcode before each build.
set -e
cd "$(dirname "$0")/.."

settings=$("${NODE_BINARY:-node}" --import tsx scripts/native/buildSettings.ts ios "${CONFIGURATION:-Debug}")
if [ "$settings" = "$(cat ios/tmp.xcconfig 2>/dev/null)" ]; then exit 0; fi
echo "$settings" > ios/tmp.xcconfig

# Xcode read the file before it started this build.
if [ -n "$CONFIGURATION" ]; then
  echo "error: The settings from .env or package.json changed and are now updated. Build again." >&2
  exit 1
fi
