# NativeWind's JSX runtime resolves only from a flat node_modules.
nodeLinker: hoisted
# Lets any script run from a fresh clone with no separate install.
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - esbuild
