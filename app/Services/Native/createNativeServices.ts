import type { Services } from '@Services/Services';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createHealthSource } from './createHealthSource';
import { createNotificationScheduler } from './createNotificationScheduler';
import { createStoreBilling } from './createStoreBilling';
import { AndroidDateTimePicker, IosDateTimePicker } from './DateTimePickers';
import { deviceCalendar } from './deviceCalendar';
import { deviceFileExchange } from './deviceFileExchange';
import { deviceFileStorage } from './deviceFileStorage';
import { generateUuid } from './generateUuid';
import { nativeDevice } from './nativeDevice';
import { openDeviceDatabase } from './openDeviceDatabase';
import { visionPulseCamera } from './PulseCamera/visionPulseCamera';
import { systemClock } from './systemClock';
import { zipArchiver } from './zipArchiver';

export function createNativeServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    generateId: generateUuid,
    clock: systemClock,
    device: nativeDevice,
    keyValueStorage: createMMKV({ id: 'daycrest' }),
    health: createHealthSource(systemClock),
    calendar: deviceCalendar,
    notifications: createNotificationScheduler(),
    billing: createStoreBilling(),
    pulseCamera: visionPulseCamera,
    files: deviceFileStorage,
    archiver: zipArchiver,
    fileExchange: deviceFileExchange,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
