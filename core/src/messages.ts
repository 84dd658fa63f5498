/** Wording that both the app and the server show. */
export const MESSAGES = {
  residentNotFound: 'No resident with that ID',
  photoTooSmall: 'Photo too small to read',
  uploadLimit: 'Daily upload limit reached.',
} as const;
