#!/usr/bin/env bash
# Runs the call tests against Debian's Janus, in a network namespace with no route out.
# Janus ignores loopback interfaces, so a veth in that namespace carries a loopback address.
set -euo pipefail
cd "$(dirname "$0")/../.."

if [ "${1:-}" != "--in-namespace" ]; then
  command -v janus >/dev/null || { echo "Install Debian's janus package to run the call tests." >&2; exit 1; }
  # The namespace cannot reach localhost, so the server uses PostgreSQL's Unix socket.
  cluster_url=${DATABASE_URL:-postgresql://localhost/maju_dev}
  IFS='|' read -r PGHOST PGPORT PGUSER < <(psql "${cluster_url%/*}/postgres" --no-align --tuples-only --command \
    "SELECT split_part(current_setting('unix_socket_directories'), ',', 1), current_setting('port'), current_user")
  export PGHOST PGPORT PGUSER DATABASE_URL=postgresql:///postgres
  user_options=()
  [ "$(id -u)" -eq 0 ] || user_options=(--map-root-user)
  exec unshare --net "${user_options[@]}" bash e2e/calls/run_with_janus.sh --in-namespace "$@"
fi
shift

ip link set lo up
ip link add media0 type veth peer name media1
ip address add 127.0.0.2/32 dev media0
ip link set media0 up
ip link set media1 up

export E2E_JANUS_URL=ws://127.0.0.1:8188 E2E_JANUS_API_SECRET=call-test-secret
config_directory=$(mktemp -d)
cp server/janus/*.jcfg "$config_directory"
library_directory=$(dirname "$(dirname "$(dpkg -L janus | grep 'libjanus_videoroom.so$')")")
mkdir "$config_directory"/{loggers,plugins,transports}
ln -s "$library_directory/plugins/libjanus_videoroom.so" "$config_directory/plugins/"
ln -s "$library_directory/transports/libjanus_websockets.so" "$config_directory/transports/"
cat >"$config_directory/janus.jcfg" <<CONFIG
general: {
  plugins_folder = "$config_directory/plugins"
  transports_folder = "$config_directory/transports"
  loggers_folder = "$config_directory/loggers"
  interface = "127.0.0.2"
  api_secret = "$E2E_JANUS_API_SECRET"
}
nat: { ice_enforce_list = "media0"; ice_lite = true; ignore_mdns = true }
CONFIG

janus --configs-folder="$config_directory" --config="$config_directory/janus.jcfg" --debug-level=1 &
janus_pid=$!
trap 'kill $janus_pid; wait $janus_pid; rm -r "$config_directory"' EXIT
npx playwright test "$@"
