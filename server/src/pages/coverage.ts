import { spellingsOfState } from '@whichdoor/core/search/states';
import { and, count, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { properties, propertyMaps } from '../db/schema/properties';

interface AreaCoverage {
  name: string;
  mappedCount: number;
}

export interface StateCoverage extends AreaCoverage {
  cities: AreaCoverage[];
}

/** Maps "tx" and "Texas" to "Texas". Returns `region` unchanged if it is not a US state. */
function formatStateName(region: string): string {
  const fullName = spellingsOfState(region.toLowerCase().replace(/\W/g, ''))?.at(-1);
  if (!fullName) return region;
  return fullName.replace(/\b(?!of\b)\w/g, (initial) => initial.toUpperCase());
}

function compareNames(first: AreaCoverage, second: AreaCoverage): number {
  return first.name.localeCompare(second.name);
}

/** Merges cities whose names differ only in letter case, keeping the most frequent spelling. */
function mergeCities(cities: AreaCoverage[]): AreaCoverage[] {
  const citiesByKey = new Map<string, AreaCoverage>();
  const largestFirst = cities.toSorted((first, second) => second.mappedCount - first.mappedCount);
  for (const { name, mappedCount } of largestFirst) {
    const key = name.toLowerCase();
    const city = citiesByKey.get(key) ?? { name, mappedCount: 0 };
    city.mappedCount += mappedCount;
    citiesByKey.set(key, city);
  }
  return [...citiesByKey.values()].sort(compareNames);
}

export function sumMappedCounts(areas: AreaCoverage[]): number {
  return areas.reduce((sum, area) => sum + area.mappedCount, 0);
}

/** Counts active properties that have a current map, by state and city, sorted by name. */
export async function countCoverage(db: Database): Promise<StateCoverage[]> {
  const rows = await db
    .select({ region: properties.region, name: properties.city, mappedCount: count() })
    .from(propertyMaps)
    .innerJoin(properties, eq(properties.id, propertyMaps.propertyId))
    .where(and(propertyMaps.isCurrent, eq(properties.status, 'active')))
    .groupBy(properties.region, properties.city);

  const citiesByState = new Map<string, AreaCoverage[]>();
  for (const { region, ...city } of rows) {
    const stateName = formatStateName(region);
    const cities = citiesByState.get(stateName) ?? [];
    cities.push(city);
    citiesByState.set(stateName, cities);
  }

  const states = [...citiesByState].map(([name, cities]) => ({
    name,
    mappedCount: sumMappedCounts(cities),
    cities: mergeCities(cities),
  }));
  return states.sort(compareNames);
}
