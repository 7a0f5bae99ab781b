import type { PreviewApp } from '../PreviewApp';
import { FREE_USER, type Scene } from './scene';

/** 60 characters, the maximum length of a title. */
const LONG_TITLE = 'Prepare the quarterly presentation for the supervisory board';

function createLongTitleScene(name: string, openView?: Scene['prepare']): Scene {
  return {
    name: `${name} long title`,
    options: { ...FREE_USER, screen: 'Plan' },
    async prepare(app) {
      await app.addBlock(LONG_TITLE, '10:00', app.t('block.types.deep'));
      await openView?.(app);
    },
  };
}

async function scrollToNextBlock(app: PreviewApp) {
  await app.openTab('Home');
  await app.findControl(app.t('home.editCheckIn')).scrollIntoViewIfNeeded();
}

async function startSession(app: PreviewApp) {
  await app.openTab('Focus');
  await app.press(app.t('focus.startOn', { title: LONG_TITLE }));
}

export const LONG_TITLE_SCENES: Scene[] = [
  createLongTitleScene('Plan'),
  createLongTitleScene('Block Edit', (app) => app.press(LONG_TITLE)),
  createLongTitleScene('Home', scrollToNextBlock),
  createLongTitleScene('Focus', startSession),
];
