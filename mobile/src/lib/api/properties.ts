import { useQuery } from '@tanstack/react-query';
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
export function updatePropertyCaches(
  { queryClient, localData, lookupStore }: Account,
  property: Property,
): void {
  cacheProperty(queryClient, property);
  lookupStore.getState().updateProperty(property);
  if (!localData.properties.get(property.id)) return;
  const offlineCopy = property.status === 'active' ? property : undefined;
  localData.properties.applyChanges([[property.id, offlineCopy]]).catch(showErrorToast);
}

async function fetchProperty(account: Account, id: string): Promise<Property> {
  const { api, queryClient, localData } = account;
  const getCachedProperty = (): Property | undefined =>
    queryClient.getQueryData(QUERY_KEYS.property(id));
  const cachedBeforeRequest = getCachedProperty();
  try {
    const property = await api.getProperty(id);
    // A survey or an edit that completed during the request may be newer than this response.
    const cachedProperty = getCachedProperty();
    if (cachedProperty && cachedProperty !== cachedBeforeRequest) return cachedProperty;
    updatePropertyCaches(account, property);
    return property;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) localData.properties.delete(id).catch(showErrorToast);
    throw error;
  }
}

export function refreshProperty(account: Account, id: string): Promise<void> {
  return account.queryClient.prefetchQuery({
    queryKey: QUERY_KEYS.property(id),
    queryFn: () => fetchProperty(account, id),
    staleTime: 0,
  });
}

/** Reads the caches, which can be newer than what a component last rendered. */
export function getLatestProperty(
  { queryClient, localData }: Account,
  id: string,
): Property | undefined {
  const state = queryClient.getQueryState<Property>(QUERY_KEYS.property(id));
  if (hasErrorCode(state?.error, 'not_found')) return undefined;
  return localData.properties.get(id) ?? state?.data;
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
    queryFn: () => fetchProperty(account, id),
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
