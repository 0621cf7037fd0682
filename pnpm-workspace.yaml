packages:
  - apps/*
  - packages/*

# Lets `npm start` and `npm test` install on a fresh clone.
verifyDepsBeforeRun: install
autoInstallPeers: false

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
  - unrs-resolver
