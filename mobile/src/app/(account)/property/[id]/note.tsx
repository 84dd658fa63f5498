import type { ReactNode } from 'react';

import { NoteEditor } from '@/components/notes/NoteEditor';
import { PropertyLoader } from '@/components/property/PropertyLoader';

export default function NoteRoute(): ReactNode {
  return <PropertyLoader>{(property) => <NoteEditor property={property} />}</PropertyLoader>;
}
