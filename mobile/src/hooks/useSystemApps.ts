import { useServices } from '@/device/context';
import type { Destination } from '@/device/services';
import { showToast } from '@/store/toast';

interface SystemActions {
  openDirections(destination: Destination): void;
  openDialer(phone: string): void;
  /** Opens one of the server's public pages in the browser. */
  openWebPage(path: '/coverage' | '/privacy'): void;
  openSettings(): void;
}

function showToastOnError(result: Promise<void>, message: string): void {
  result.catch(() => showToast({ message }));
}

export function useSystemApps(): SystemActions {
  const { systemApps, apiUrl } = useServices();
  const { openUrl, buildDirectionsUrl, openSettings } = systemApps;
  return {
    openDirections(destination) {
      showToastOnError(openUrl(buildDirectionsUrl(destination)), "Couldn't open a maps app.");
    },
    openDialer: (phone) =>
      showToastOnError(openUrl(`tel:${phone}`), "This device can't make calls."),
    openWebPage: (path) => showToastOnError(openUrl(apiUrl + path), "Couldn't open a browser."),
    openSettings: () => showToastOnError(openSettings(), 'Change this in your device settings.'),
  };
}
