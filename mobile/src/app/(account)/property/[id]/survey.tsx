import type { ReactNode } from 'react';

import { PropertyLoader } from '@/components/property/PropertyLoader';
import { SurveyScreen } from '@/components/score/SurveyScreen';

export default function SurveyRoute(): ReactNode {
  return <PropertyLoader>{(property) => <SurveyScreen property={property} />}</PropertyLoader>;
}
