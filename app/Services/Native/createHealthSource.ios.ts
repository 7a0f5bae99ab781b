export { createHealthKitSource as createHealthSource } from './createHealthKitSource';
