import { refusal } from '@whichdoor/core/api/refusals';

import { accountCalls, findSessionUser, hasPro, signInCalls, startSession } from './accounts';
import { addMap, addProperty } from './catalogue';
import { correctionCalls, reviewCalls } from './moderation';
import { propertyCalls } from './properties';
import { savedCalls } from './saved';
import { createSearchCalls } from './search';
import { createState, newId } from './state';
import { uploadCalls } from './uploads';
import { createTestClock } from '../support/clock';
import { propertyDetails } from '../support/properties';
import { residentProfile } from '../support/residents';

const CALL_GROUPS = [
  { callsFor: signInCalls, needs: [] },
  { callsFor: accountCalls, needs: ['session'] },
  { callsFor: propertyCalls, needs: ['session', 'pro'] },
  { callsFor: createSearchCalls, needs: ['session', 'pro'] },
  { callsFor: savedCalls, needs: ['session', 'pro'] },
  { callsFor: uploadCalls, needs: ['session', 'pro'] },
  { callsFor: reviewCalls, needs: ['session', 'pro', 'role'] },
  { callsFor: correctionCalls, needs: ['session', 'pro', 'role'] },
];

function checkAccess(needs, { state, token, user }, observer) {
  if (needs.includes('session') && !user) {
    if (token) observer?.onSessionEnded();
    throw refusal('notSignedIn');
  }
  if (needs.includes('pro') && !hasPro(state, user)) {
    observer?.onProRequired();
    throw refusal('proRequired');
  }
  if (needs.includes('role') && user.role !== 'moderator') throw refusal('moderatorsOnly');
}

/**
 * The API in memory, for the app's tests. The contract suite holds it to the real server.
 *
 * `describePhoto(uri)` gives the `{ width, height, bytes }` of a photo being sent, and
 * `isPurchase(proof)` answers for the stores.
 */
export function createStandIn({
  clock = createTestClock(),
  describePhoto = () => ({ width: 1200, height: 900, bytes: 200_000 }),
  isPurchase = () => false,
} = {}) {
  const state = createState(clock);

  function connect(token, observer) {
    async function answer({ callsFor, needs }, name, inputs) {
      observer?.onReply(clock.now());
      const user = findSessionUser(state, token);
      const request = { state, token, user, describePhoto, isPurchase };
      checkAccess(needs, request, observer);
      const reply = await callsFor(request)[name](...inputs);
      // As over the wire, the caller gets a copy.
      return reply && JSON.parse(JSON.stringify(reply));
    }

    const client = {};
    for (const group of CALL_GROUPS) {
      for (const name of Object.keys(group.callsFor({ state }))) {
        client[name] = (...inputs) => answer(group, name, inputs);
      }
    }
    return client;
  }

  function addUser({ email = `${newId()}@example.com`, role = 'user', pro = true } = {}) {
    const { token, user } = startSession(state, email);
    user.role = role;
    if (pro) state.entitlements.push({ userId: user.id });
    return { ...user, token };
  }

  return {
    connect,
    clock,
    inbox: state.inbox,
    addUser,
    addProperty: (details) => addProperty(state, propertyDetails(details)),
    addMap: (propertyId, map) => addMap(state, propertyId, map),

    /** A survey by a driver of its own. */
    addSurvey(propertyId, { answers = [3, 3, 3, 3, 3, 3], featuresSeen } = {}) {
      propertyCalls({ state, user: addUser() }).submitSurvey({ propertyId, answers, featuresSeen });
    },

    addResident(overrides) {
      const profile = residentProfile(overrides);
      state.residents.set(profile.resId, profile);
    },
  };
}
