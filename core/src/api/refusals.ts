import { MAX_FAVORITES, PHOTO_MAX_BYTES, PHOTO_MAX_EDGE, SURVEY_INTERVAL_DAYS } from '../limits';
import { MESSAGES } from '../messages';
import { ApiError, type ErrorCode } from './errors';

const PHOTO_LIMITS = `${PHOTO_MAX_EDGE} px and ${PHOTO_MAX_BYTES / 2 ** 20} MB`;

const REFUSALS = {
  notSignedIn: ['not_signed_in', 'Sign in to continue.'],
  wrongCode: ['wrong_code', 'That code is wrong or has expired.'],
  proRequired: ['pro_required', 'This needs Whichdoor Pro.'],
  moderatorsOnly: ['forbidden', 'Only moderators can do this.'],
  unknownProperty: ['not_found', 'That property is no longer listed.'],
  unknownMap: ['not_found', 'That map is no longer available.'],
  unknownUpload: ['not_found', 'That upload is no longer available.'],
  unknownResident: ['not_found', MESSAGES.residentNotFound],
  idTaken: ['conflict', 'That id is already in use.'],
  alreadyDecided: ['conflict', 'This upload has already been reviewed.'],
  alreadyListed: ['invalid_input', 'That property is already listed. Pick it instead.'],
  favoritesFull: ['conflict', `You can save ${MAX_FAVORITES} properties. Remove one first.`],
  surveyTooSoon: ['survey_limit', `You can rate a property every ${SURVEY_INTERVAL_DAYS} days.`],
  photoNotJpeg: ['invalid_input', 'The photo must be a JPEG.'],
  photoTooSmall: ['photo_too_small', MESSAGES.photoTooSmall],
  photoTooLarge: ['too_large', `A photo can be at most ${PHOTO_LIMITS}.`],
} satisfies Record<string, [ErrorCode, string]>;

/** One of the refusals that every implementation of the API gives in the same words. */
export function refusal(reason: keyof typeof REFUSALS, retryAt?: Date): ApiError {
  const [code, message] = REFUSALS[reason];
  return new ApiError(code, message, retryAt);
}
