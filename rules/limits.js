export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  planOrDocumentBytes: 100 * MEGABYTE,
  photoBytes: 25 * MEGABYTE,
  jsonBytes: MEGABYTE,
  picturePixels: 250_000_000,
  pdfRenderMs: 60_000,
  failedSignIns: 10,
  failedSignInWindowMs: 15 * 60_000,
  invitationDays: 7,
  defaultPageSize: 100,
  maxPageSize: 1000,
  changesPerBatch: 200,
  strokesPerPhoto: 200,
  pointsPerPhoto: 20_000,
};

export const PHOTO_FORM = { longestSidePx: 2000, jpegQuality: 0.8 };

// Android cannot draw a single bitmap much larger than the base image.
export const PLAN_FORM = { baseSidePx: 4096, detailSidePx: 8192 };
