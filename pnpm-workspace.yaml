# NativeWind's JSX runtime resolves only from a flat node_modules.
nodeLinker: hoisted
# Lets any script run from a fresh clone with no separate install.
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - esbuild
# Mends dragging after a scroll, and gives browsers the phones' source in place of a stale build.
patchedDependencies:
  react-native-draggable-flatlist@4.0.3: patches/react-native-draggable-flatlist@4.0.3.patch
