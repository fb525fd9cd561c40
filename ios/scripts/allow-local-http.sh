#!/bin/bash
# Metro and the dev server speak plain HTTP, which Info.plist forbids.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
