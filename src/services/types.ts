import type { DeviceTokenInput, Language, Match, Session } from '../api/generated/schema';

export type Unsubscribe = () => void;

export type AppConfig = {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** Shown in the terms, the privacy notice and the support contact. */
  operator: { name: string; address: string; supportEmail: string };
};

export type TokenStore = {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type ImageSource = 'gallery' | 'camera';

/** An image file on the device. */
export type LocalImage = { uri: string; mimeType: string };

export type ImagePickResult =
  { status: 'picked'; images: LocalImage[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export type ImageCompressionResult =
  { status: 'compressed'; image: LocalImage } | { status: 'too_large' | 'unreadable' };

export type ImageService = {
  pickImages(source: ImageSource, maxCount: number): Promise<ImagePickResult>;
  /** Fits `image` into `imageMaxEdgePixels` and `imageMaxBytes`, without enlarging it. */
  compressImage(image: LocalImage): Promise<ImageCompressionResult>;
  /** Returns a multipart body with `image` as the part `file`. */
  createUploadBody(image: LocalImage): Promise<FormData>;
};

export type Coordinates = { lat: number; lng: number };

export type LocationResult =
  { status: 'located'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export type LocationService = {
  getCoarseLocation(): Promise<LocationResult>;
};

export type ConnectivityService = {
  /** Calls `listener` with the current state and on every change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type HapticsService = {
  playThreshold(): void;
  playSuccess(): void;
};

export type SystemService = {
  /** The first of the device's languages that the app supports, or English. */
  getDeviceLanguage(): Language;
  openSettings(): Promise<void>;
  hideSplash(): Promise<void>;
};

export type CrashReporter = {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
};

export type MatchNotice = { matchId: string; partnerName: string };

export type PushService = {
  /** Requests notification permission, and uploads a device token when there is one. */
  register(): Promise<'granted' | 'denied'>;
  /** Calls `listener` once per new match. */
  onMatch(listener: (notice: MatchNotice) => void): Unsubscribe;
  unregister(): Promise<void>;
};

/** The parts of the signed-in session that a PushService uses. */
export type PushDependencies = {
  uploadDeviceToken(input: DeviceTokenInput): Promise<void>;
  deleteDeviceToken(): Promise<void>;
  /** Calls `listener` for each `match.new` frame. */
  subscribeToNewMatches(listener: (match: Match) => void): Unsubscribe;
};

export type SocketListeners = {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
};

export type SocketConnection = {
  send(text: string): void;
  close(): void;
};

/** Everything that depends on the device. An entry point creates it and hands it to `App`. */
export type Services = {
  config: AppConfig;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  images: ImageService;
  location: LocationService;
  connectivity: ConnectivityService;
  haptics: HapticsService;
  system: SystemService;
  crashReporter: CrashReporter;
  createPushService(dependencies: PushDependencies): PushService;
  openSocket(url: string, accessToken: string, listeners: SocketListeners): SocketConnection;
};
