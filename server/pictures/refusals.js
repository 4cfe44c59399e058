import { LIMITS } from '#rules/limits';

const REFUSALS = {
  file_empty: [422, 'The file is empty'],
  not_a_picture: [422, 'The file is not a picture. Use JPEG, PNG, WebP, TIFF or HEIC'],
  not_pdf_or_picture: [
    422,
    'The file is neither a PDF nor a JPEG, PNG, WebP, TIFF or HEIC picture',
  ],
  picture_damaged: [422, 'The picture is damaged or cut short'],
  pdf_damaged: [422, 'The PDF is damaged or cut short. Export it again'],
  pdf_password: [422, 'The PDF is password-protected. Upload a copy without the password'],
  picture_too_large: [413, `The picture is larger than ${LIMITS.picturePixels / 1e6} megapixels`],
  render_too_slow: [413, `The file took more than ${LIMITS.pdfRenderMs / 1000} seconds to draw`],
  render_too_heavy: [413, 'The file needs more memory to draw than the server has'],
};

export function refusal(code) {
  const [statusCode, message] = REFUSALS[code];
  return Object.assign(new Error(message), { statusCode, code, isRefusal: true });
}
