import type { User } from '@whichdoor/core/api/auth';

export interface ProPolicy {
  /** `isEntitled` says whether a verified purchase or an operator's grant is on record. */
  hasPro(user: User, isEntitled: boolean): boolean;
}

export const paidPro: ProPolicy = {
  hasPro: (user, isEntitled) => isEntitled || user.role === 'moderator',
};
