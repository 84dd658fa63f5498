export const DRIVER_EMAIL = 'driver@example.com';
export const MODERATOR_EMAIL = 'moderator@example.com';

export const DEMO_LOGINS: { email: string; description: string }[] = [
  { email: DRIVER_EMAIL, description: 'Has favorites, a note and uploads' },
  { email: 'new@example.com', description: 'Has nothing saved yet' },
  { email: MODERATOR_EMAIL, description: 'Reviews uploads and pins maps' },
];
