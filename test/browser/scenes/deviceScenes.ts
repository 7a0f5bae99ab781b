import { readFileSync } from 'node:fs';

import type { ParseKeys } from 'i18next';

import type { PreviewOptions } from '../../../dev/previewOptions';
import { PreviewApp } from '../PreviewApp';
import { FREE_USER, NEW_USER, PREMIUM_USER, pressButtons, type Scene } from './scene';

export const HEALTH_SCENES: Scene[] = [
  { name: 'Health', options: { ...PREMIUM_USER, screen: 'Health' } },
  { name: 'Health not linked', options: { ...NEW_USER, screen: 'Health' } },
  { name: 'Health unavailable', options: { ...NEW_USER, screen: 'Health', health: 'unavailable' } },
  { name: 'Health failed', options: { ...FREE_USER, screen: 'Health', health: 'failing' } },
  ...(['slow', 'denied', 'partial', 'inBed'] as const).map((health): Scene => ({
    name: `Health ${health}`,
    options: { ...NEW_USER, screen: 'Health', health },
    prepare: (app) => app.press(app.t('health.link', { providerName: 'Apple Health' })),
  })),
  {
    name: 'Health unlink',
    options: { ...FREE_USER, screen: 'Health' },
    prepare: pressButtons('health.unlink'),
  },
];

function createMeasurementScene(
  name: string,
  pulse: PreviewOptions['pulse'],
  pulseSpeed: number,
  expectedKey: ParseKeys,
): Scene {
  return {
    name,
    options: { ...NEW_USER, screen: 'Pulse', pulse, pulseSpeed },
    async prepare(app) {
      await app.press(app.t('pulse.start'));
      await app.page.getByText(app.t(expectedKey), { exact: true }).waitFor();
    },
  };
}

export const PULSE_SCENES: Scene[] = [
  { name: 'Pulse', options: { ...FREE_USER, screen: 'Pulse' } },
  { name: 'Pulse denied', options: { ...NEW_USER, screen: 'Pulse', camera: 'denied' } },
  createMeasurementScene('Pulse waiting', 'uncovered', 1, 'pulse.hints.waitingForFinger.title'),
  createMeasurementScene('Pulse without torch', 'noTorch', 3, 'pulse.hints.measuring.title'),
  createMeasurementScene('Pulse finger lifted', 'lifted', 10, 'pulse.hints.fingerLifted.title'),
  createMeasurementScene('Pulse good', 'clean', 20, 'pulse.qualities.good'),
  createMeasurementScene('Pulse poor', 'weak', 20, 'pulse.qualities.poor'),
  createMeasurementScene('Pulse not found', 'noise', 20, 'pulse.notFoundTitle'),
  createMeasurementScene('Pulse no camera', 'noCamera', 1, 'pulse.problems.noCamera.title'),
  createMeasurementScene(
    'Pulse interrupted',
    'interrupted',
    10,
    'pulse.problems.interrupted.title',
  ),
];

async function chooseImportFile(app: PreviewApp, buffer: Buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press(app.t('data.chooseFile'));
  await (await chooser).setFiles({ name: 'daycrest.zip', mimeType: 'application/zip', buffer });
}

const readExportFixture = () => readFileSync('test/fixtures/version1/export.zip');

export const SETTINGS_SCENES: Scene[] = [
  { name: 'Settings', options: { ...FREE_USER, screen: 'Settings' } },
  {
    name: 'Settings notifications denied',
    options: { ...NEW_USER, screen: 'Settings', notifications: 'denied' },
  },
  {
    name: 'Settings late reminders, work',
    options: { ...NEW_USER, screen: 'Settings', notifications: 'inexact' },
    prepare: pressButtons('settings.sections.work'),
  },
  {
    name: 'Delete all data',
    options: { ...NEW_USER, screen: 'Settings' },
    prepare: pressButtons('data.deleteAll'),
  },
  { name: 'About', options: { ...NEW_USER, screen: 'About' } },
  {
    name: 'Export done',
    options: { ...FREE_USER, screen: 'Export' },
    prepare: pressButtons('data.exportAction'),
  },
  {
    name: 'Export disk full',
    options: { ...NEW_USER, screen: 'Export', storage: 'full' },
    prepare: pressButtons('data.exportAction'),
  },
  {
    name: 'Import damaged',
    options: { ...NEW_USER, screen: 'Import' },
    prepare: (app) => chooseImportFile(app, Buffer.from('PK')),
  },
  {
    name: 'Import preview',
    options: { ...NEW_USER, screen: 'Import' },
    prepare: (app) => chooseImportFile(app, readExportFixture()),
  },
  {
    name: 'Import done',
    options: { ...FREE_USER, screen: 'Import' },
    async prepare(app) {
      await chooseImportFile(app, readExportFixture());
      // The fixture's settings would switch the language to English.
      await app.press(app.t('data.importSettings'), 'switch');
      await app.press(app.t('data.importAction'));
    },
  },
];
