#!/bin/sh
# Xcode build phase: stops a release build that has no server to connect to.
set -eu

case "$CONFIGURATION" in *Debug*) exit 0 ;; esac

case "${EXPO_PUBLIC_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: A release build needs EXPO_PUBLIC_API_URL set to an https:// URL, got '${EXPO_PUBLIC_API_URL:-}'." >&2
    exit 1
    ;;
esac
