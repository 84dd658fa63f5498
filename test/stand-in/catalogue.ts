import { parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { mapUrls, propertyMapSchema } from '@whichdoor/core/api/maps';
import { isVisibleTo, propertySchema, propertySummarySchema } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import { QUESTIONS } from '@whichdoor/core/api/surveys';
import { FEATURES } from '@whichdoor/core/features';
import { questionAveragesOf, ratingOf } from '@whichdoor/core/score';
import { nextSurveyTime, surveyCountsUntil } from '@whichdoor/core/survey-windows';

import { newestFirst, newId, timeNow } from './state';

export function addProperty(state, details) {
  const id = newId();
  const defaults = { placeId: null, status: 'active', moderatorFeatures: [] };
  const times = { createdAt: timeNow(state), updatedAt: timeNow(state) };
  state.properties.push({ id, ...defaults, ...times, ...details });
  return id;
}

/** The current map first, then newest to oldest. */
export function mapsOf(state, propertyId) {
  const maps = state.maps.filter((map) => map.propertyId === propertyId);
  return newestFirst(maps, 'addedAt').sort((a, b) => b.isCurrent - a.isCurrent);
}

export function makeCurrent(state, current) {
  for (const map of mapsOf(state, current.propertyId)) map.isCurrent = map === current;
}

export function addMap(state, propertyId, { width = 1200, height = 900, pins = [] } = {}) {
  const id = newId();
  const map = { id, propertyId, width, height, pins, urls: mapUrls(id), addedAt: timeNow(state) };
  state.maps.push(map);
  makeCurrent(state, map);
  return propertyMapSchema.parse(map);
}

/** Refuses an unknown property and, given a viewer, one that is hidden from them. */
export function requireProperty(state, id, viewer) {
  const propertyId = parseInput(idSchema, id);
  const property = state.properties.find((candidate) => candidate.id === propertyId);
  if (!property || (viewer && !isVisibleTo(viewer, property))) throw refusal('unknownProperty');
  return property;
}

/** Each author's latest survey of a property, by the author's id. */
export function latestSurveys(state, propertyId) {
  const surveys = state.surveys.filter((survey) => survey.propertyId === propertyId);
  return new Map(surveys.map((survey) => [survey.userId, survey]));
}

function tallyOf(surveys, now) {
  const counting = surveys.filter((survey) => surveyCountsUntil(survey.submittedAt) > now);
  const total = (valueOf) => counting.reduce((sum, survey) => sum + valueOf(survey), 0);
  const votesFor = (feature) => total((survey) => Number(survey.featuresSeen.includes(feature)));
  return {
    surveyCount: counting.length,
    answerTotals: QUESTIONS.map((_question, index) => total((survey) => survey.answers[index])),
    featureVotes: Object.fromEntries(FEATURES.map((feature) => [feature, votesFor(feature)])),
  };
}

export function presentProperty(state, property, viewer) {
  const now = state.clock.now();
  const maps = mapsOf(state, property.id);
  const surveys = latestSurveys(state, property.id);
  const tally = tallyOf([...surveys.values()], now);
  return propertySchema.parse({
    ...property,
    ...ratingOf(tally, property.moderatorFeatures),
    questionAverages: questionAveragesOf(tally),
    nextSurveyAt: nextSurveyTime(surveys.get(viewer?.id)?.submittedAt, now)?.toISOString() ?? null,
    maps,
    hasMap: maps.length > 0,
    currentMap: maps[0] ?? null,
    thumbUrl: maps[0]?.urls.thumb ?? null,
  });
}

export function presentSummary(state, property) {
  return propertySummarySchema.parse(presentProperty(state, property));
}
