export class TabletInUseError extends Error {
  constructor() {
    super('The app is open in another tab. Close that tab, then reload this one.');
    this.name = 'TabletInUseError';
  }
}

export class NewerFormatError extends Error {
  constructor() {
    super('A newer version of the app saved this work. Update the app to open it.');
    this.name = 'NewerFormatError';
  }
}

export class BrowserFullError extends Error {
  constructor(names) {
    super(
      `This browser holds unsent work for ${names.join(', ')} and has no room for another technician. Send that work first.`,
    );
    this.name = 'BrowserFullError';
  }
}
