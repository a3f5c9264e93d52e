/** Where the browser tests serve the app. The benchmarks use the next port. */
export const TEST_PORT = Number(process.env.TEST_PORT ?? 8137);
