# A temporary PostgreSQL cluster for .ci/run.

cluster_directory=$(mktemp --directory)

# PostgreSQL refuses to run as root, and Debian keeps its server programs off PATH.
run_postgres_program() {
  local bin_directory
  bin_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
  local command=(env --chdir="$cluster_directory" "$bin_directory/$1" "${@:2}")
  if ((EUID == 0)); then runuser --user postgres -- "${command[@]}"; else "${command[@]}"; fi
}

# Starts the cluster on a free port and exports its address as DATABASE_URL.
start_postgres() {
  local port
  port=$(node --eval "require('get-port')().then((port) => console.log(String(port)))")
  if ((EUID == 0)); then chown postgres "$cluster_directory"; fi

  run_postgres_program initdb --pgdata=data --username=postgres --auth=trust \
    --encoding=UTF8 --locale=C.UTF-8 --no-sync >/dev/null
  run_postgres_program pg_ctl start --pgdata=data --log=postgres.log --silent \
    --options="-p $port -k $cluster_directory -c fsync=off"
  export DATABASE_URL="postgres://postgres@localhost:$port/bankstick"
}

stop_postgres() {
  if [[ -f $cluster_directory/data/postmaster.pid ]]; then
    run_postgres_program pg_ctl stop --pgdata=data --mode=immediate --silent
  fi
  rm -rf "$cluster_directory"
}
