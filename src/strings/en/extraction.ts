export const extraction = {
  method: 'method:',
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
  byApp: 'this app',
  useAll: (amount: number) => `Use suggested names (${amount})`,
  risks: {
    doubtfulCut: 'A saved label may be part of this name.',
    notPlain: 'This may hold more than a name.',
    noNameParts:
      'This contact has no name of its own, only a company or number.',
    hidden: 'Starts with #, which keeps it out of messenger apps.',
    clash: 'Another contact would have the same name.',
  },
};
