import { router, type Href } from 'expo-router';

type PropertyScreen = 'map' | 'note' | 'survey' | 'edit' | 'pins';
type RouteParams = Record<string, string | undefined>;

/** A deep-linked screen has no history entry, so it is replaced with `fallbackHref`. */
export function goBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

function omitEmptyParams(params: RouteParams): RouteParams {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value));
}

export function buildPropertyHref(id: string, params: RouteParams = {}): Href {
  return { pathname: '/property/[id]', params: { id, ...omitEmptyParams(params) } };
}

export function openProperty(id: string, params?: { unit?: string }): void {
  router.push(buildPropertyHref(id, params));
}

export function openPropertyScreen(
  id: string,
  screen: PropertyScreen,
  params: RouteParams = {},
): void {
  router.push({ pathname: `/property/[id]/${screen}`, params: { id, ...omitEmptyParams(params) } });
}

export function openUploadPhoto(id: string): void {
  router.push({ pathname: '/uploads/[id]', params: { id } });
}

export function buildReviewHref(id: string): Href {
  return { pathname: '/moderation/[id]', params: { id } };
}
