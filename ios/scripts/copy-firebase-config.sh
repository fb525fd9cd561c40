#!/bin/bash
# As an ordinary resource, the file would fail the build of anyone who lacks it.
set -e

config="$SRCROOT/GoogleService-Info.plist"
if [[ -f "$config" ]]; then
  cp "$config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
