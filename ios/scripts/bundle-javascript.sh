#!/bin/bash
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
elif [[ "$EXPO_PUBLIC_API_URL" != https://* ]]; then
  echo "error: Set EXPO_PUBLIC_API_URL to the API's https:// address." >&2
  exit 1
fi

export PROJECT_ROOT="$SRCROOT/.."
export ENTRY_FILE=index.js
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed
"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
