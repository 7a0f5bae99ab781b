import '@expo/metro-runtime';

import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '@Routes/Routes';
import { memoize } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { Dimensions, type ScaledSize } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';
import { parsePreviewOptions } from './previewOptions';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 600;
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function openScreen(name: string): void {
  const isTab = ['Home', 'Plan', 'Focus', 'More'].includes(name);
  navigationRef.dispatch(
    isTab ? CommonActions.navigate('Tabs', { screen: name }) : CommonActions.navigate(name),
  );
}

/** Stands in for the system's text size, which a browser always reports as 1. */
function setFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  const addFontScale = memoize((size: ScaledSize) => ({ ...size, fontScale }));
  Dimensions.get = (name) => addFontScale(getDimensions(name));
}

/** A phone keeps the layout of a covered screen. The stack's web version discards it. */
const COVERED_SCREEN_CSS =
  '[aria-hidden=true][style*="display: none"] { display: flex !important; content-visibility: hidden; }';

/** A desktop window shows the same page again, in a frame of phone size. */
function PhoneFrame() {
  return (
    <iframe
      title="Daycrest"
      src={location.href}
      style={{
        ...PHONE_SIZE,
        maxHeight: '94vh',
        margin: 'auto',
        border: '8px solid black',
        borderRadius: 28,
      }}
    />
  );
}

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const services = await createPreviewServices(options);
  const screenName = options.screen;
  if (screenName) navigationRef.addListener('ready', () => openScreen(screenName));
  document.documentElement.lang = options.language;
  setFontScale(options.fontScale);

  registerRootComponent(() => (
    <SafeAreaProvider>
      <style>{COVERED_SCREEN_CSS}</style>
      <SafeAreaInsetsContext value={options.insets ? PHONE_INSETS : NO_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  ));
}

if (window.innerWidth > MAX_PHONE_WIDTH) registerRootComponent(PhoneFrame);
else void startPreview();
