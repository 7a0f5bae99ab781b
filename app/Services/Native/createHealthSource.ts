// iOS resolves createHealthSource.ios.ts instead, so each bundle contains one health library.
export { createHealthConnectSource as createHealthSource } from './createHealthConnectSource';
