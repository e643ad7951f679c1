packages:
  - apps/*
  - packages/*
  - bench
  - e2e
  - tests

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - better-sqlite3
  - esbuild
  - unrs-resolver
