import { object } from 'yup';
import { between, calendarDate, choice, text, uuid, wholeNumber } from './fields.js';
import { DOCUMENT_CATEGORIES } from './vocabulary.js';

const POSTCODE_MESSAGE = 'Enter a postcode of 1 to 10 characters';
const INTERVAL_MESSAGE = 'Enter a whole number of months from 1 to 600';

const name = () => text(200).required('Enter a name');
const title = () => text(200).required('Enter a title');
const buildingId = () => uuid().required('Choose a building');

export const organisationSchema = object({ name: name(), contactLabel: text(200) });

export const buildingSchema = object({
  organisationId: uuid().required('Choose a client'),
  name: name(),
  street: text(200).required('Enter a street'),
  postcode: text(10, POSTCODE_MESSAGE).required(POSTCODE_MESSAGE),
  city: text(200).required('Enter a city'),
});

export const projectSchema = object({
  title: title(),
  buildingId: buildingId(),
  technicianId: uuid(),
  plannedDate: calendarDate(),
  instructions: text(10_000),
});

export const floorPlanSchema = object({
  buildingId: buildingId(),
  floorLabel: text(60).required('Enter a floor label'),
});

export const documentSchema = object({
  buildingId: buildingId(),
  title: title(),
  category: choice(DOCUMENT_CATEGORIES).required('Choose a category'),
});

export const maintenanceItemSchema = object({
  buildingId: buildingId(),
  name: name(),
  intervalMonths: wholeNumber(INTERVAL_MESSAGE, between(1, 600), 'months?').required(
    INTERVAL_MESSAGE,
  ),
  lastDoneDate: calendarDate(),
  notes: text(2000),
});
