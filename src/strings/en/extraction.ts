export const extraction = {
  methods: {
    pattern: 'pattern',
    device_ai: 'on-device AI',
    cloud_ai: 'cloud AI',
    none: 'none',
  },
  check: 'Check this name',
  cloudUnavailable: 'cloud unavailable',
  asking: 'Looking for the name…',
  use: (name: string) => `Use ${name}`,
};
