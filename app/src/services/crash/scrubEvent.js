// A report is rebuilt from these parts alone, so whatever a later SDK adds stays on the device.
const EVENT_PARTS = ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'sdk'];
const FRAME_PARTS = ['function', 'lineno', 'colno', 'in_app', 'platform'];
const CONTEXT_PARTS = {
  os: ['name', 'version'],
  device: ['family', 'model', 'memory_size', 'free_memory', 'free_storage'],
  app: ['app_version', 'app_build'],
};

// Messages quote the values that they refuse, and those may have been typed into a form.
const PRIVATE_TEXT = [
  /["`“].*["`”]/gs,
  /(?<!\w|reading |setting |[Pp]roperty )'(?![)\s]).*'/gs,
  /[{[].*[}\]]/gs,
  /\b(?:data|blob|file|content):\S+/g,
  /[?#]\w+=\S*/g,
  /\S+@\S+/g,
  /[\w.-]{32,}/g,
];
const LONGEST_MESSAGE = 300;

const pick = (source = {}, keys) =>
  Object.fromEntries(keys.filter((key) => key in source).map((key) => [key, source[key]]));

const scrubMessage = (message = '') =>
  PRIVATE_TEXT.reduce((text, part) => text.replace(part, '…'), message).slice(0, LONGEST_MESSAGE);

const scrubFrame = (frame) => ({
  ...pick(frame, FRAME_PARTS),
  filename: frame.filename?.replace(/[?#].*/, ''),
});

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type,
  value: scrubMessage(value),
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
});

/** Cuts a Sentry event down to where the code failed, on what device, and for which id and role. */
export const scrubEvent = (event) => ({
  ...pick(event, EVENT_PARTS),
  exception: event.exception && { values: event.exception.values?.map(scrubException) },
  contexts: Object.fromEntries(
    Object.entries(CONTEXT_PARTS).map(([name, keys]) => [name, pick(event.contexts?.[name], keys)]),
  ),
  user: pick(event.user, ['id']),
  tags: pick(event.tags, ['role']),
});
