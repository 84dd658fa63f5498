/** Wording that both the app and the server show. */
export const MESSAGES = {
  residentNotFound: 'No resident with that ID',
  photoTooSmall: 'Photo too small to read',
  uploadLimit: 'Daily upload limit reached.',
} as const;

export const UPLOAD_TERMS = [
  'Upload only site maps that are posted for visitors, or that you have permission to share.',
  'Keep people, license plates, residents’ names and gate codes out of the photo.',
  'A moderator reviews each photo. Once it is approved, you allow Whichdoor to show it to other drivers, without your name, also after you delete your account.',
  'Offensive or misleading uploads are rejected, and can get an account suspended.',
];
