import { icons as ionicons } from '@iconify-json/ion';
import { SEARCH_MAX_CHARACTERS } from '@whichdoor/core/limits';
import { Eta } from 'eta';

import { SESSION_DAYS } from '../auth/sessions';
import type { ServerContext } from '../context';
import { SEAT_HOLD_DAYS } from '../entitlements/seats';
import { packagePath } from '../package-path';

const templates = new Eta({ views: packagePath('pages'), cache: true });

export function renderPage(
  { options }: ServerContext,
  templateName: string,
  data?: object,
): string {
  return templates.render(templateName, {
    ...data,
    icons: ionicons.icons,
    rules: { SEARCH_MAX_CHARACTERS, SESSION_DAYS, SEAT_HOLD_DAYS },
    supportEmail: options.supportEmail,
  });
}
