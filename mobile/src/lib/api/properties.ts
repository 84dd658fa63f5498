import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import {
  propertySummarySchema,
  type Property,
  type PropertySummary,
} from '@whichdoor/core/api/properties';
import { useMemo } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useLocalData';
import { showErrorToast } from '@/store/toast';

import { hasErrorCode } from './failures';
import { cacheProperty, findCachedSearchResult, QUERY_KEYS } from './query-cache';
import type { Account } from '../account/account';

/** Long enough to navigate from Detail to the viewer without a second request. */
const PROPERTY_STALE_TIME_MS = 2000;

/** Writes `property` to every cache that holds it: Detail, searches, ResID and the offline copy. */
function writeCachedProperty(
  { queryClient, localData, lookupStore }: Account,
  property: Property,
): void {
  cacheProperty(queryClient, property);
  lookupStore.getState().updateProperty(property);
  if (!localData.properties.get(property.id)) return;
  const offlineCopy = property.status === 'active' ? property : undefined;
  localData.properties.applyChanges([[property.id, offlineCopy]]).catch(showErrorToast);
}

function deleteCachedProperty({ queryClient, localData }: Account, id: string): void {
  // A failed query keeps its previous `data`.
  const query = queryClient.getQueryCache().find({ queryKey: QUERY_KEYS.property(id) });
  query?.setState({ data: undefined });
  localData.properties.delete(id).catch(showErrorToast);
}

async function fetchProperty(
  account: Account,
  id: string,
  context: QueryFunctionContext,
): Promise<Property> {
  try {
    const property = await account.api.getProperty(id);
    // Reading `signal` before the response would cancel the query when its screen closes.
    if (!context.signal.aborted) writeCachedProperty(account, property);
    return property;
  } catch (error) {
    if (hasErrorCode(error, 'not_found') && !context.signal.aborted) {
      deleteCachedProperty(account, id);
    }
    throw error;
  }
}

/** A request that started before a mutation may respond after it, with older data. */
function cancelPropertyQuery({ queryClient }: Account, id: string): void {
  void queryClient.cancelQueries({ queryKey: QUERY_KEYS.property(id) });
}

/** Stores a `property` that another route returned, such as a survey or an edit. */
export function updatePropertyCaches(account: Account, property: Property): void {
  cancelPropertyQuery(account, property.id);
  writeCachedProperty(account, property);
}

/** Requests the property, unless a request is in flight. */
export function prefetchProperty(account: Account, id: string): Promise<void> {
  return account.queryClient.prefetchQuery({
    queryKey: QUERY_KEYS.property(id),
    queryFn: (context) => fetchProperty(account, id, context),
    staleTime: 0,
  });
}

/** Requests the property after a mutation, replacing any request in flight. */
export function refreshProperty(account: Account, id: string): Promise<void> {
  cancelPropertyQuery(account, id);
  return prefetchProperty(account, id);
}

/** Reads the caches, which can be newer than what a component last rendered. */
export function getLatestProperty(
  { queryClient, localData }: Account,
  id: string,
): Property | undefined {
  return localData.properties.get(id) ?? queryClient.getQueryData(QUERY_KEYS.property(id));
}

function buildPlaceholderProperty(result: PropertySummary): Property {
  const summary = propertySummarySchema.parse(result);
  return {
    ...summary,
    maps: summary.currentMap ? [{ ...summary.currentMap, isCurrent: true, pins: [] }] : [],
    moderatorFeatures: [],
    questionAverages: null,
    nextSurveyAt: null,
  };
}

interface PropertyQuery {
  property: Property | undefined;
  /** True while `property` is built from a search result. */
  isPlaceholder: boolean;
  /** True when the last request succeeded and no other is in flight. */
  isFresh: boolean;
  error: Error | null;
  refetch(): void;
}

/** Returns the offline copy or the cached search result immediately, then the server's response. */
export function useProperty(id: string): PropertyQuery {
  const account = useAccount();
  const offlineCopy = useRecord(account.localData.properties, id);
  const query = useQuery({
    queryKey: QUERY_KEYS.property(id),
    queryFn: (context) => fetchProperty(account, id, context),
    staleTime: PROPERTY_STALE_TIME_MS,
  });
  const placeholder = useMemo(() => {
    const result = findCachedSearchResult(account.queryClient, id);
    return result && buildPlaceholderProperty(result);
  }, [account, id]);

  const isNotFound = hasErrorCode(query.error, 'not_found');
  return {
    property: isNotFound ? undefined : (offlineCopy ?? query.data ?? placeholder),
    isPlaceholder: !offlineCopy && !query.data,
    isFresh: query.isSuccess && !query.isFetching,
    error: query.error,
    refetch: () => void query.refetch(),
  };
}
