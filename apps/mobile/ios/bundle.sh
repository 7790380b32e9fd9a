#!/bin/bash
# Xcode's build phase that bundles the JavaScript and its assets.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

export PROJECT_ROOT="$(dirname "$SRCROOT")"
cd "$PROJECT_ROOT"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
elif ! grep -Eq "^(export +)?SERVER_URL *= *[\"']?https://" "${ENVFILE:-.env}"; then
  echo 'error: A release needs an https:// SERVER_URL in apps/mobile/.env.' >&2
  exit 1
fi

node_package() {
  dirname "$("$NODE_BINARY" --print "require.resolve('$1/package.json')")"
}

export ENTRY_FILE="$PROJECT_ROOT/index.js"
# Expo's modules need its Metro set-up, and so its bundling command.
export CLI_PATH="$(node_package expo)/bin/cli"
export BUNDLE_COMMAND=export:embed

"$(node_package react-native)/scripts/react-native-xcode.sh"
