const query = new URLSearchParams(window.location.search);

/** The options in the preview's query string. */
export const previewOptions = {
  shouldLoadSample: query.get('sample') === '1',
  /** Loads one folder with this many classes instead of the sample. */
  classCount: Number(query.get('classCount')),
  isFrameAllowed: query.get('frame') !== '0',
  apiUrl: query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
};
