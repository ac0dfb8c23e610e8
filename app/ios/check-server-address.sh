#!/bin/sh
# An Xcode build phase: stops a release build whose server address is not HTTPS.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0
cd "$SRCROOT/.."

# As in react-native-config, the last assignment counts.
address=$(grep -Es '^(export +)?SERVER_URL *=' "${ENVFILE:-.env}" | tail -n 1)
if ! echo "$address" | grep -Eq "^[^=]*= *[\"']?https://"; then
  echo "error: A release build needs an https:// SERVER_URL in app/.env." >&2
  exit 1
fi
