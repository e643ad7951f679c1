#!/usr/bin/env bash
# Runs the Firefox and WebKit tests with a screen and a microphone of their own, in namespaces that
# have only loopback and that take every process with them when the tests end.
set -euo pipefail
cd "$(dirname "$0")"

if [[ $$ != 1 ]]; then
  for program in firefox-esr geckodriver WebKitWebDriver xvfb-run dbus-run-session pulseaudio paplay ip; do
    command -v "$program" >/dev/null || { echo "$program is missing: see docs/developers/contributing.md." >&2; exit 1; }
  done
  home=$(mktemp -d)
  trap 'rm -rf "$home"' EXIT
  HOME=$home XDG_RUNTIME_DIR=$home TMPDIR=$home \
    unshare --map-root-user --net --pid --mount-proc --kill-child bash run.sh "$@"
  exit
fi

ip link set lo up
# What is played to the sink "feed" is what the default microphone hears.
pulseaudio --daemonize --exit-idle-time=-1 --log-level=error -n \
  -L module-native-protocol-unix \
  -L 'module-null-sink sink_name=speakers' \
  -L 'module-null-sink sink_name=feed' \
  -L 'module-remap-source master=feed.monitor source_name=microphone'
pactl set-default-sink speakers
pactl set-default-source microphone

LIBGL_ALWAYS_SOFTWARE=1 NO_AT_BRIDGE=1 xvfb-run --auto-servernum --server-args='-screen 0 800x1100x24' \
  dbus-run-session playwright test "$@"
