#!/bin/sh
set -e

case "$CONFIGURATION:$NOTICE_BOARD_API_URL" in
  Debug:* | *:https://*) ;;
  *)
    echo "error: Export NOTICE_BOARD_API_URL, the backend's https:// address, in ios/.xcode.env.local." >&2
    exit 1
    ;;
esac

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
