// Code that would fail on a phone must fail in its tests too.
for (const name of [
  'PluralRules',
  'Segmenter',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.WebAssembly;
