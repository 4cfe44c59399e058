/** Work that the tablet did not store. Nothing has changed, so the form can stay as it is. */
export class SaveError extends Error {
  constructor(code, message, { fields, cause } = {}) {
    super(message, { cause });
    this.name = 'SaveError';
    this.code = code;
    this.fields = fields;
  }
}

export const storageFailure = (cause) =>
  new SaveError('storage', 'The tablet could not store this. Free some space and try again.', {
    cause,
  });

/** Makes whatever the database or the disk throws in `action` a SaveError. */
export const saving =
  (action) =>
  async (...args) => {
    try {
      return await action(...args);
    } catch (error) {
      throw error instanceof SaveError ? error : storageFailure(error);
    }
  };
