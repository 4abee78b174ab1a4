const SWITCH_CODE = /^\/?(?:\.\.\/)*switch\/|node_modules\/@light-timer\/switch\//;
const SOLAR_LIBRARY = /node_modules\/(?:@[^/]+\/)?[^/]*(?:astronom|suncalc|sunrise|sunset|solar|ephemeris|meeus)[^/]*\//i;

/** What is wrong with a phone bundle made from these files, as its source map names them. */
export function faultsInBundle(sources) {
  const paths = sources.map(source => source.replaceAll('\\', '/'));
  // Were paths to be written another way, the patterns above would pass anything.
  if (!paths.some(path => /^\/?(?:\.\.\/)*protocol\/src\//.test(path)))
    return ['its source map does not name protocol/src, so it cannot be checked'];
  return paths.filter(path => SWITCH_CODE.test(path) || SOLAR_LIBRARY.test(path)).map(path => `it holds ${path}`);
}
