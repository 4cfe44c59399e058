import { object } from 'yup';
import { calendarDate } from './fields.js';

/** Without a date, the item was done today. */
export const doneSchema = object({ date: calendarDate() });
