import { photograph } from './plans/photo';
import { drawPlan, type Design, type Title } from './plans/plan';

const TITLE: Title = { name: 'Sycamore Square', street: '2400 Buttonwood Dr' };
const DESIGN: Design = ['loop', 'lagoon', 'pavilions', 'ranges'];

/** A photo of a site plan, as a driver would upload it: a JPEG of 2,400 px and 2 to 3 MB. */
export function samplePhoto(title: Title = TITLE, design: Design = DESIGN): Promise<Buffer> {
  return photograph(drawPlan(title, design));
}
