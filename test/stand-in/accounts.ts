import { authSubjectOf, signInAddressSchema, signInCodeSchema } from '@whichdoor/core/api/auth';
import { storeProofSchema } from '@whichdoor/core/api/entitlement';
import { parseInput } from '@whichdoor/core/api/errors';
import { refusal } from '@whichdoor/core/api/refusals';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@whichdoor/core/limits';
import { CODES_PER_ADDRESS, WRONG_CODES_PER_ADDRESS } from '@whichdoor/core/rolling-limits';

import { holdAllowance, newId, timeNow } from './state';
import { MINUTE } from '../support/clock';

const OWNED_ROWS = ['sessions', 'entitlements', 'surveys', 'favorites', 'notes', 'uploads'];

export function startSession(state, authSubject) {
  let user = state.users.find((candidate) => candidate.authSubject === authSubject);
  if (!user) {
    user = { id: newId(), authSubject, role: 'user', createdAt: timeNow(state) };
    state.users.push(user);
  }
  const token = `token-${newId()}`;
  state.sessions.push({ token, userId: user.id });
  return { token, user };
}

export function findSessionUser(state, token) {
  const session = state.sessions.find((candidate) => candidate.token === token);
  return state.users.find((user) => user.id === session?.userId);
}

export function hasPro(state, user) {
  return user.role === 'moderator' || state.entitlements.some(({ userId }) => userId === user.id);
}

export function signInCalls({ state }) {
  const subjectOf = (address) => authSubjectOf(parseInput(signInAddressSchema, address));

  return {
    getConfig: () => ({ signInMethods: ['email', 'phone'], supportEmail: 'support@example.com' }),

    requestCode(address) {
      const to = subjectOf(address);
      holdAllowance(state, CODES_PER_ADDRESS, to).spend();
      const code = Math.random().toFixed(SIGN_IN_CODE_LENGTH).slice(-SIGN_IN_CODE_LENGTH);
      const expiresAt = state.clock.now().getTime() + SIGN_IN_CODE_MINUTES * MINUTE;
      state.codes.set(to, { code, expiresAt });
      state.inbox.unshift({ to, text: `${code} is your Whichdoor code.` });
    },

    signIn(address, typed) {
      const authSubject = subjectOf(address);
      const { code } = parseInput(signInCodeSchema, { code: typed });
      const tries = holdAllowance(state, WRONG_CODES_PER_ADDRESS, authSubject);
      const issued = state.codes.get(authSubject);
      if (issued?.code !== code || issued.expiresAt <= state.clock.now().getTime()) {
        tries.spend();
        throw refusal('wrongCode');
      }
      tries.reset();
      state.codes.delete(authSubject);
      return startSession(state, authSubject);
    },
  };
}

export function accountCalls({ state, user, token, isPurchase }) {
  return {
    getAccount: () => user,

    signOut() {
      state.sessions = state.sessions.filter((session) => session.token !== token);
    },

    deleteAccount() {
      state.users = state.users.filter(({ id }) => id !== user.id);
      for (const rows of OWNED_ROWS) {
        state[rows] = state[rows].filter(({ userId }) => userId !== user.id);
      }
    },

    getEntitlement: () => ({ pro: hasPro(state, user) }),

    createChallenge: () => ({ challenge: newId() }),

    proveEntitlement(proof) {
      if (isPurchase(parseInput(storeProofSchema, proof))) {
        state.entitlements.push({ userId: user.id });
      }
      return { pro: hasPro(state, user) };
    },
  };
}
