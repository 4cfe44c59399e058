import { object } from 'yup';
import { uuid } from '#rules/fields';
import { valid } from '../http/input.js';

const filterSchema = object({ buildingId: uuid() });

/** Narrows a `query` of `table` to the request's `?buildingId=`, which must be in its scope. */
export async function ofAskedBuilding(request, table, query) {
  const { buildingId } = valid(filterSchema, request.query);
  if (!buildingId) return query;
  await request.find('buildings', buildingId);
  return query.where(`${table}.buildingId`, '=', buildingId);
}
