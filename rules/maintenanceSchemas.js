import { object } from 'yup';
import { calendarDate, text } from './fields.js';

export const flagSchema = object({ comment: text(1000).required('Say what needs attention') });

/** Without a date, the item was done today. */
export const doneSchema = object({ date: calendarDate() });
