#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL, reached by a private socket.
set -euo pipefail
bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)
[ -d "$bin" ] || bin=$(pg_config --bindir)
folder=$(mktemp -d)

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then chown postgres "$folder" && as_owner=(runuser -u postgres --); fi
postgres() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres pg_ctl stop -m immediate; rm -rf "$folder"' EXIT
postgres initdb --username=rime --auth=trust --encoding=UTF8 --locale=C.UTF-8 --no-sync
postgres pg_ctl start --wait --log="$folder/log" -o "-k $folder -c listen_addresses=''"
TEST_DATABASE_URL="postgres://rime@localhost/postgres?host=$folder" "$@"
