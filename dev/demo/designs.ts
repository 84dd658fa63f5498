import type { Design } from './plans/plan';
import type { PropertyKey } from './properties';

/** Each property's maps, oldest first. The rest have none. */
export const DESIGNS: Partial<Record<PropertyKey, Design[]>> = {
  oakRidge: [
    ['loop', 'photocopy', 'bays', 'numbers'],
    ['loop', 'garden', 'bays', 'ranges'],
  ],
  juniper: [['courts', 'slate', 'pavilions', 'letters']],
  mill: [['riverbend', 'clay', 'porch', 'numbers']],
  heron: [
    ['lakeside', 'blueprint', 'pavilions', 'numbers'],
    ['lakeside', 'lagoon', 'pavilions', 'ranges'],
  ],
  bluebonnet: [['circle', 'blueprint', 'bays', 'ranges']],
  pecan: [['cottages', 'garden', 'porch', 'lots']],
  twinCreeks: [
    ['herringbone', 'photocopy', 'bays', 'sections'],
    ['herringbone', 'confetti', 'bays', 'sections'],
  ],
  solana: [['circle', 'clay', 'pavilions', 'letters', 'mirrored']],
  mockingbird: [['courts', 'confetti', 'porch', 'ranges', 'mirrored']],
  limestone: [['riverbend', 'lagoon', 'pavilions', 'numbers', 'mirrored']],
  firefly: [['cottages', 'confetti', 'porch', 'lots', 'mirrored']],
  copperline: [['courts', 'blueprint', 'bays', 'ranges']],
  lasPalomas: [['loop', 'clay', 'porch', 'letters', 'mirrored']],
  redbud: [['herringbone', 'slate', 'pavilions', 'ranges']],
  cypress: [['lakeside', 'garden', 'bays', 'ranges', 'mirrored']],
  kingfisher: [['lakeside', 'slate', 'porch', 'numbers']],
  magnolia: [['circle', 'lagoon', 'porch', 'ranges']],
  windmill: [['cottages', 'clay', 'porch', 'lots']],
};

/** Their maps are left for the moderator to pin. */
export const UNPINNED: PropertyKey[] = ['mockingbird', 'kingfisher'];
