const DEFAULT_SETTINGS = {
  usesDemoLocation: true,
  isDemoLocationGranted: false,
  isCameraAllowed: true,
  hasMailAccount: false,
  isPanelHidden: false,
};

export type PreviewSetting = keyof typeof DEFAULT_SETTINGS;

function getSettingKey(name: PreviewSetting): string {
  return `whichdoor-preview/${name}`;
}

export function readPreviewSetting(name: PreviewSetting): boolean {
  const storedValue = localStorage.getItem(getSettingKey(name));
  return storedValue === null ? DEFAULT_SETTINGS[name] : storedValue === 'true';
}

export function writePreviewSetting(name: PreviewSetting, value: boolean): void {
  localStorage.setItem(getSettingKey(name), String(value));
}
