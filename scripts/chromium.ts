import which from 'which';

/** The browser for tests, benchmarks and icons. */
export const executablePath =
  process.env.CHROMIUM_PATH ?? which.sync('chromium');
