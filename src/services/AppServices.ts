import type { LanguageModel } from '@tawny/domain/owl';
import type { ColorSchemeName, View } from 'react-native';

import type { Billing } from './Billing';
import type { LocationSensor, MotionSensor } from './Sensors';
import type { WebViewHost } from './WebViewHost';
import type { LoadTextureSource } from '../utils/gl/imageTexture';
import type { WidgetTimeline } from '../utils/widget/widgetTimeline';

export interface ApiTransport {
  /** `path` is relative to the API's base URL. */
  sendRequest(path: string, init: RequestInit): Promise<Response>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

interface Hasher {
  /** Resolves to the hexadecimal digest of the UTF-8 bytes of `text`. */
  calculateSha256(text: string): Promise<string>;
}

/** One encrypted value. */
export interface TokenStore {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
  deleteText(): Promise<void>;
}

/** The output of `content:build` that ships inside the app. */
export interface BundledContent {
  manifest: unknown;
  readPackText(packId: string): Promise<string>;
}

export interface Sound {
  id: string;
  base64Mp3: string;
}

export interface Utterance {
  text: string;
  /** A BCP 47 tag. */
  language: string;
}

/** Each call resolves when playback ends or `signal` aborts it, and rejects when it cannot play. */
export interface AudioOutput {
  playSound(sound: Sound, signal: AbortSignal): Promise<void>;
  speakText(utterance: Utterance, signal: AbortSignal): Promise<void>;
}

export interface Haptics {
  notifySuccess(): void;
}

export interface Sharing {
  /** Opens the share sheet with an image of `view`. On iPad the sheet points at `anchorView`. */
  shareView(view: View, anchorView: View): Promise<void>;
}

export interface HomeWidget {
  /** `owlView` displays `timeline.owlSvg`, for a platform whose widgets need a bitmap. */
  updateTimeline(timeline: WidgetTimeline, owlView: View): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

interface Locale {
  /** A BCP 47 tag such as "de-DE". */
  getLanguageTag(): string;
}

/** Everything that depends on the device. An entry point creates these and passes them to `App`. */
export interface AppServices {
  apiTransport: ApiTransport;
  appVersion: string | undefined;
  audio: AudioOutput;
  /** Absent in a build without a store adapter, which then has no supporter screen. */
  billing?: Billing;
  bundledContent: BundledContent;
  clock: Clock;
  /** Asked each time, because the learner can turn the system's model on or off. */
  findOnDeviceModel: () => LanguageModel | undefined;
  haptics: Haptics;
  hasher: Hasher;
  keyValueStore: KeyValueStore;
  loadTextureSource: LoadTextureSource;
  locale: Locale;
  locationSensor: LocationSensor;
  motionSensor: MotionSensor;
  /** Themes what the system draws: keyboards, scroll indicators, menus and the share sheet. */
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
  sharing: Sharing;
  tokenStore: TokenStore;
  webViewHost: WebViewHost;
  widget: HomeWidget;
}
