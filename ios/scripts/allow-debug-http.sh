#!/bin/sh
# Xcode build phase: lets a debug build reach Metro and the development server over HTTP.
# It edits the built Info.plist, so the committed one has no App Transport Security exception.
set -eu

case "$CONFIGURATION" in
  *Debug*)
    info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
    plutil -replace NSAppTransportSecurity -json '{"NSAllowsArbitraryLoads":true}' "$info_plist"
    plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist"
    ;;
esac
