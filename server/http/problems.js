import { LIMITS, MEGABYTE } from '#rules/limits';

/** Every error that the API gives, as `code: [status, message]`. Codes never change. */
const CATALOGUE = {
  not_signed_in: [401, 'Sign in to continue'],
  wrong_credentials: [401, 'wrong email or password'],

  forbidden: [403, 'Your role may not do this'],
  link_not_valid: [403, 'This link has been used or has expired. Ask for a new one'],

  not_found: [404, 'Not found'],

  already_set_up: [409, 'This server is already set up. Sign in instead'],
  email_taken: [409, 'Someone already has this email address'],
  last_admin: [409, 'The last active admin cannot be removed. Make someone else an admin first'],
  user_deactivated: [409, 'This user is deactivated. Reactivate them first'],
  organisation_in_use: [409, 'This client has buildings or users, so it cannot be deleted'],
  building_has_projects: [409, 'This building has projects, so it cannot be deleted'],
  project_was_assigned: [409, 'Only a draft that was never assigned can be deleted'],
  building_is_fixed: [409, "A project's building cannot change once it has been assigned"],
  work_has_started: [409, 'Work has started, so the project needs a technician'],
  project_is_draft: [409, 'Assign this project before logging entries'],
  project_done: [409, 'This project is done. Reopen it to change it'],
  no_entries: [409, 'Log at least one entry before marking the project complete'],
  unfinished_entries: [409, 'Finish every entry before marking the project complete'],
  before_photo_missing: [409, 'Add the Before photo first'],
  photo_id_taken: [409, 'Another photo already has this id'],
  entry_has_photos: [409, 'This entry has a photo, so only a planner can delete it'],
  entry_not_finished: [409, 'Only a finished entry can be sent back'],
  held_work_settled: [409, 'Someone has already decided otherwise on this held work'],
  held_work_incomplete: [409, 'Accept the earlier work on this entry too, or discard this'],
  draft_has_no_report: [409, 'Clients never see a draft, so its report cannot be filed'],
  plan_has_entries: [409, 'This plan has entries, so it cannot be deleted'],
  revision_superseded: [409, 'A later drawing has already replaced this one'],
  cursor_reset: [409, 'This cursor is not from the present database. Pull everything again'],

  too_large: [413, 'The request is too large'],
  picture_too_large: [413, `A picture can be at most ${LIMITS.picturePixels / 1e6} megapixels`],
  render_too_slow: [413, `The file took more than ${LIMITS.pdfRenderMs / 1000} seconds to draw`],
  render_too_heavy: [413, 'The file needs more memory to draw than the server has'],

  invalid: [422, 'Check the marked fields'],
  unreadable_request: [422, 'The request could not be read'],
  not_a_picture: [422, 'The file is not a picture. Use JPEG, PNG, WebP, TIFF or HEIC'],
  not_pdf_or_picture: [422, 'The file is not a PDF or a JPEG, PNG, WebP, TIFF or HEIC picture'],
  picture_damaged: [422, 'The picture is damaged or cut short'],
  picture_has_pages: [422, 'The TIFF has several pages. Save it as a PDF, so that none is lost'],
  pdf_damaged: [422, 'The PDF is damaged or cut short. Export it again'],
  pdf_password: [422, 'The PDF is password-protected. Upload a copy without the password'],

  earlier_change_refused: [424, 'Not tried, because an earlier change to this entry was refused'],

  too_many_sign_ins: [
    429,
    `Too many failed sign-ins. The limit is ${LIMITS.failedSignIns} in ` +
      `${LIMITS.failedSignInWindowMs / 60_000} minutes`,
  ],

  server_fault: [500, 'The server met a fault. Try again'],
  disk_full: [507, "The server's disk is full, so nothing was saved. Tell the office"],
};

/** An error that is meant for the caller. `extra` joins the body, and may replace its message. */
export class Problem extends Error {
  constructor(code, extra = {}) {
    const [status, message] = CATALOGUE[code];
    super(extra.message ?? message);
    this.name = 'Problem';
    this.code = code;
    this.status = status;
    this.body = { code, message, ...extra };
  }
}

/** A 422 from `{ field: message }`. Its message says the same, for a caller with no form. */
export const invalid = (fields) =>
  new Problem('invalid', { message: [...new Set(Object.values(fields))].join('. '), fields });

export const tooLarge = (what, maxBytes) =>
  new Problem('too_large', { message: `${what} can be at most ${maxBytes / MEGABYTE} MB` });
