import type { Config } from 'tailwindcss';

import mobileConfig from '../mobile/tailwind.config';

export default { ...mobileConfig, content: ['../mobile/src/**/*.{ts,tsx}'] } satisfies Config;
