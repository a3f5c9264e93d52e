// The browser tests need a build with a cloud endpoint. They intercept it, so it is never reached.
import { execSync } from 'node:child_process';

execSync('npx expo export --platform web --output-dir dist-test', {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_CLOUD_ENDPOINT: 'https://127.0.0.1:8137/chat',
    EXPO_PUBLIC_CLOUD_MODEL: 'test',
  },
});
