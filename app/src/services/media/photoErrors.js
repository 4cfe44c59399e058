export class CameraDeniedError extends Error {
  name = 'CameraDeniedError';
}

/** Trying again cannot help: the file is not a picture, or is damaged. */
export class UnreadablePictureError extends Error {
  name = 'UnreadablePictureError';

  constructor(cause) {
    super('The file is not a picture that can be read', { cause });
  }
}

export class PictureTooLargeError extends Error {
  name = 'PictureTooLargeError';
}
