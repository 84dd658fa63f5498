import { circle } from './circle';
import { cottages } from './cottages';
import { courts } from './courts';
import { herringbone } from './herringbone';
import { lakeside } from './lakeside';
import { loop } from './loop';
import { riverbend } from './riverbend';

export const LAYOUTS = { circle, cottages, courts, herringbone, lakeside, loop, riverbend };
