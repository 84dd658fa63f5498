import { renderPlanPhoto } from './plans/photo';
import { drawPlan, type Design, type Title } from './plans/plan';

const TITLE: Title = { name: 'Sycamore Square', street: '2400 Buttonwood Dr' };
const DESIGN: Design = ['loop', 'lagoon', 'pavilions', 'ranges'];

/** Returns a simulated camera photo of a site plan: a JPEG of 2,400 px and 2 to 3 MB. */
export function createSamplePhoto(title: Title = TITLE, design: Design = DESIGN): Promise<Buffer> {
  return renderPlanPhoto(drawPlan(title, design));
}
